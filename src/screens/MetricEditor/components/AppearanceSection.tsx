import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MetricBadge } from '../../../components/MetricBadge';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { useSheet } from '../../../hooks/useSheet';
import { getMetricIcon } from '../../../models/icons';
import { BADGE_SIZE, useStyles } from '../styles/AppearanceSection.styles';
import type { MetricFormProps } from '../viewmodel/useMetricForm';
import { ColourPicker } from './ColourPicker';
import { IconPickerSheet } from './IconPickerSheet';

export function AppearanceSection({ form: { draft, updateDraft } }: MetricFormProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const iconSheet = useSheet();

  function openIconSheet() {
    Keyboard.dismiss();
    iconSheet.open();
  }

  return (
    <Section title={t('metricEditor.appearance')}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('metricEditor.icon.changeLabel')}
          style={styles.iconButton}
          onPress={openIconSheet}
        >
          <MetricBadge metric={draft} size={BADGE_SIZE} />
          <AppText variant="controlSmall" weight="semibold" color="primary">
            {t('metricEditor.icon.change')}
          </AppText>
        </Touchable>
        <ColourPicker value={draft.colour} onChange={colour => updateDraft({ colour })} />
      </View>
      <IconPickerSheet
        sheet={iconSheet}
        tint={draft.colour}
        value={getMetricIcon(draft)}
        onChange={icon => updateDraft({ icon })}
      />
    </Section>
  );
}
