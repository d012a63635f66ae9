import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { findTypeRestriction, isFrequencyType } from '../../../analytics/charts/availability';
import { CHART_ICONS } from '../../../components/charts/chartIcons';
import { HelperText } from '../../../components/HelperText';
import { Section } from '../../../components/Section';
import { TileSelector } from '../../../components/TileSelector';
import { CHART_TYPES } from '../../../models/chartConfig';
import type { ChartFormProps } from '../viewmodel/useChartForm';

const COLUMN_COUNTS = { narrow: 4, regular: 5 };
/** In a narrower window, five columns would truncate "Histogram". */
const MIN_REGULAR_WINDOW_WIDTH = 370;

export function TypeSection({ form }: ChartFormProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WINDOW_WIDTH;
  const restrictions = CHART_TYPES.map(type => findTypeRestriction(form.metric, type));
  const restriction = restrictions.find(Boolean);
  return (
    <Section title={t('chartSettings.type.title')}>
      <TileSelector
        label={t('chartSettings.type.title')}
        columnCount={isNarrow ? COLUMN_COUNTS.narrow : COLUMN_COUNTS.regular}
        options={CHART_TYPES.map((type, index) => ({
          value: type,
          icon: CHART_ICONS[type],
          label: t(
            isFrequencyType(type) ? `chartSettings.type.short.${type}` : `charts.type.${type}`,
          ),
          accessibilityLabel: t(`charts.type.${type}`),
          disabled: restrictions[index] !== undefined,
        }))}
        value={form.options.type}
        onChange={form.selectType}
      />
      {restriction && <HelperText text={t(`chartSettings.restriction.${restriction}`)} />}
    </Section>
  );
}
