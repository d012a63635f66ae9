import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../hooks/useTheme';
import { joinValueParts } from '../../../i18n/valueFormatter';
import { countGridColumns } from '../services/countGridColumns';
import type { StatisticItem } from '../services/statisticItems';
import { useStyles } from '../styles/StatisticGrid.styles';

interface StatisticGridProps {
  items: StatisticItem[];
  onSelect(item: StatisticItem): void;
}

export function StatisticGrid({ items, onSelect }: StatisticGridProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { spacing, size } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  // The screen and the card each pad both sides.
  const columnCount = countGridColumns(items, (width - 4 * spacing.lg) / fontScale);
  return (
    <View style={styles.grid}>
      {items.map(item => {
        const { label, value, isActiveStreak } = item;
        return (
          <Touchable
            key={label}
            aria-label={`${label}, ${
              value ? joinValueParts(value) : t('metricDetail.noValueLabel')
            }`}
            accessibilityHint={t('metricDetail.explanationHint')}
            style={[styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` }]}
            onPress={() => onSelect(item)}
          >
            <View style={styles.value}>
              {isActiveStreak && <Icon name="fire" color="streak" size={size.iconMedium} />}
              <Figure
                variant="subheading"
                weight="bold"
                color={isActiveStreak ? 'streak' : 'text'}
                figure={value?.figure ?? t('common.noValue')}
                unit={value?.unit}
                style={styles.figure}
              />
            </View>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
