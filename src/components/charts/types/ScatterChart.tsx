import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quantity } from '../../../analytics/charts/quantity';
import type { ScatterData } from '../../../analytics/charts/scatter';
import { MIN_TREND_POINT_COUNT } from '../../../analytics/regression';
import { useTheme } from '../../../hooks/useTheme';
import { formatValue2Name } from '../../../i18n/valueFormatter';
import { ChartCard } from '../ChartCard';
import { ChartLegend, type LegendItem } from '../ChartLegend';
import { useReadout } from '../hooks/useReadout';
import { ScatterPlot } from '../ScatterPlot';
import { buildScatterText } from '../text/scatterText';
import type { ChartProps } from './chartProps';

function appendUnit(name: string, { unit }: Quantity): string {
  return unit ? `${name} (${unit})` : name;
}

export function ScatterChart({ data, context, card, plotHeight }: ChartProps<ScatterData>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = useMemo(() => buildScatterText(context, data), [context, data]);
  const { cardProps, plotProps } = useReadout(text);
  const { metric } = context;
  const { xQuantity, yQuantity, trend } = data.plot;

  const legendItems: LegendItem[] = [
    { label: t('charts.legend.xAxis', { name: appendUnit(metric.name, xQuantity) }) },
    { label: t('charts.legend.yAxis', { name: appendUnit(formatValue2Name(metric), yQuantity) }) },
    trend
      ? { label: t('charts.legend.trend'), color: colors.textOnVariant, symbol: 'line' }
      : { label: t('charts.legend.noTrend', { count: MIN_TREND_POINT_COUNT }) },
  ];

  return (
    <ChartCard {...card} {...cardProps}>
      <ScatterPlot {...plotProps} model={data.plot} color={metric.colour} height={plotHeight} />
      <ChartLegend items={legendItems} />
    </ChartCard>
  );
}
