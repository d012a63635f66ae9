import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MOVING_AVERAGE_WINDOW, type TimeChartData } from '../../../analytics/charts/timeChart';
import { useTheme } from '../../../hooks/useTheme';
import type { LegendItem } from '../ChartLegend';
import { formatQuantity } from '../text/quantityText';
import { buildTimeChartText } from '../text/timeChartText';
import { listTimeAxisLegendItems } from '../timeAxisLegend';
import type { ChartProps } from './chartProps';
import { SeriesChart } from './SeriesChart';

export function TimeChart({ data, context, ...chartProps }: ChartProps<TimeChartData>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = useMemo(() => buildTimeChartText(context, data), [context, data]);
  const { metric, options, formatter } = context;
  const { goal, plot } = data;

  const legendItems: LegendItem[] = [];
  if (goal) {
    const amount = formatQuantity(formatter, goal.value, plot.scales[0]);
    const isZeroLimit = goal.direction === 'atMost' && goal.value === 0;
    const label = t(`charts.legend.goal.${isZeroLimit ? 'none' : goal.direction}`, { amount });
    legendItems.push({ label, color: colors.textOnVariant, symbol: 'dashedLine' });
  }
  if (options.movingAverage) {
    const label = t('charts.legend.movingAverage', { count: MOVING_AVERAGE_WINDOW });
    legendItems.push({ label, color: colors.text, symbol: 'line' });
  }
  legendItems.push(...listTimeAxisLegendItems(context, plot, metric.colour));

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
