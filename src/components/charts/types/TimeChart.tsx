import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MOVING_AVERAGE_WINDOW, type TimeChartData } from '../../../analytics/charts/timeChart';
import { useTheme } from '../../../hooks/useTheme';
import { applyOpacity } from '../../../theme';
import type { LegendItem } from '../ChartLegend';
import { PARTIAL_BAR_OPACITY } from '../palette';
import { formatQuantity } from '../text/quantityText';
import { buildTimeChartText } from '../text/timeChartText';
import type { ChartProps } from './chartProps';
import { SeriesChart } from './SeriesChart';

export function TimeChart({ data, context, ...chartProps }: ChartProps<TimeChartData>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = useMemo(() => buildTimeChartText(context, data), [context, data]);
  const { metric, options, formatter } = context;
  const { goal, period, series, plot } = data;

  const legendItems: LegendItem[] = [];
  if (goal) {
    const amount = formatQuantity(formatter, goal.value, plot.scales[0]);
    const label = t(`charts.legend.goal.${goal.direction}`, { amount });
    legendItems.push({ label, color: colors.textOnVariant, symbol: 'dashedLine' });
  }
  if (options.movingAverage) {
    const label = t('charts.legend.movingAverage', { count: MOVING_AVERAGE_WINDOW });
    legendItems.push({ label, color: colors.text, symbol: 'line' });
  }
  if (period && series.points.some(point => point.isPartial)) {
    const label = t('charts.legend.partial', { period: t(`charts.groupUnit.${period}_one`) });
    legendItems.push(
      options.type === 'line'
        ? { label, color: metric.colour, symbol: 'outline' }
        : { label, color: applyOpacity(metric.colour, PARTIAL_BAR_OPACITY) },
    );
  }

  return (
    <SeriesChart
      {...chartProps}
      model={plot}
      text={text}
      colors={[metric.colour, colors.text]}
      legendItems={legendItems}
    />
  );
}
