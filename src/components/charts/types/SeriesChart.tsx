import type { PlotPoint, SeriesPlotModel } from '../../../analytics/charts/plotModel';
import { ChartCard, type CardAppearance } from '../ChartCard';
import { ChartLegend, type LegendItem } from '../ChartLegend';
import { useReadout } from '../hooks/useReadout';
import { SeriesPlot } from '../SeriesPlot';
import type { ChartText } from '../text/chartContext';

interface SeriesChartProps<Point extends PlotPoint> {
  model: SeriesPlotModel<Point>;
  text: ChartText<Point>;
  colors: string[];
  legendItems: LegendItem[];
  card: CardAppearance;
  plotHeight?: number;
}

/** The card of every chart that consists of lines or bars. */
export function SeriesChart<Point extends PlotPoint>({
  model,
  text,
  colors,
  legendItems,
  card,
  plotHeight,
}: SeriesChartProps<Point>) {
  const { cardProps, plotProps } = useReadout(text);
  return (
    <ChartCard {...card} {...cardProps}>
      <SeriesPlot {...plotProps} model={model} colors={colors} height={plotHeight} />
      <ChartLegend items={legendItems} />
    </ChartCard>
  );
}
