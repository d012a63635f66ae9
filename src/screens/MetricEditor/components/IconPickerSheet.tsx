import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { SearchField } from '../../../components/SearchField';
import { Touchable } from '../../../components/Touchable';
import type { SheetState } from '../../../hooks/useSheet';
import { useTheme } from '../../../hooks/useTheme';
import type { MetricIconName } from '../../../models/icons';
import { getIconLabel, searchIcons } from '../services/searchIcons';
import { COLUMN_COUNT, useStyles } from '../styles/IconPickerSheet.styles';

interface IconPickerSheetProps {
  sheet: SheetState;
  /** Hex colour of the selected icon. */
  tint: string;
  value: MetricIconName;
  onChange(icon: MetricIconName): void;
}

export function IconPickerSheet({ sheet, tint, value, onChange }: IconPickerSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { size } = useTheme();
  const [query, setQuery] = useState('');
  const icons = useMemo(() => searchIcons(query), [query]);

  function selectIcon(icon: MetricIconName) {
    onChange(icon);
    sheet.closeAndRun(() => setQuery(''));
  }

  function renderIcon({ item: icon }: { item: MetricIconName }) {
    return (
      <Touchable
        role="radio"
        aria-label={getIconLabel(icon)}
        aria-checked={icon === value}
        style={styles.cell}
        onPress={() => selectIcon(icon)}
      >
        {icon === value ? (
          <IconBadge icon={icon} tint={tint} size={size.control} />
        ) : (
          <Icon name={icon} color="textOnVariant" size={size.iconLarge} />
        )}
      </Touchable>
    );
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t('metricEditor.icon.title')}
      isScrollable={false}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={sheet.close} />}
    >
      <SearchField
        label={t('metricEditor.icon.search')}
        style={styles.search}
        query={query}
        onChange={setQuery}
      />
      <FlatList
        data={icons}
        numColumns={COLUMN_COUNT}
        keyExtractor={icon => icon}
        renderItem={renderIcon}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            {t('metricEditor.icon.noMatch')}
          </AppText>
        }
      />
    </BottomSheet>
  );
}
