import { useTranslation } from 'react-i18next';
import type { ScatterPlotModel } from '../../../analytics/charts/plotModel';
import type { Quantity } from '../../../analytics/charts/quantity';
import type { ScatterPoint } from '../../../analytics/regression';
import { useTheme } from '../../../hooks/useTheme';
import { ChartCard, type CardAppearance } from '../ChartCard';
import { ChartLegend, type LegendItem } from '../ChartLegend';
import { useReadout } from '../hooks/useReadout';
import { ScatterPlot } from '../ScatterPlot';
import type { ChartText } from '../text/chartContext';

interface ScatterCardProps<Point extends ScatterPoint> {
  model: ScatterPlotModel<Point>;
  text: ChartText<Point>;
  color: string;
  xName: string;
  yName: string;
  /** Says what a trend needs. It is shown when the model has none. */
  noTrendLabel: string;
  card: CardAppearance;
  plotHeight?: number;
}

function appendUnit(name: string, { unit }: Quantity): string {
  return unit && unit.toLowerCase() !== name.toLowerCase() ? `${name} (${unit})` : name;
}

/** The card of every scatter plot. */
export function ScatterCard<Point extends ScatterPoint>({
  model,
  text,
  color,
  xName,
  yName,
  noTrendLabel,
  card,
  plotHeight,
}: ScatterCardProps<Point>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { cardProps, plotProps } = useReadout(text);
  const legendItems: LegendItem[] = [
    { label: t('charts.legend.xAxis', { name: appendUnit(xName, model.xQuantity) }) },
    { label: t('charts.legend.yAxis', { name: appendUnit(yName, model.yQuantity) }) },
    model.trend
      ? { label: t('charts.legend.trend'), color: colors.textOnVariant, symbol: 'line' }
      : { label: noTrendLabel },
  ];
  return (
    <ChartCard {...card} {...cardProps}>
      <ScatterPlot {...plotProps} model={model} color={color} height={plotHeight} />
      <ChartLegend items={legendItems} />
    </ChartCard>
  );
}
