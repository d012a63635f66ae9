import { useMemo } from 'react';
import { resolveChartOptions } from '../../analytics/charts/availability';
import { computeChartData } from '../../analytics/charts/chartData';
import type { DayIndex } from '../../analytics/day';
import type { MetricHistory } from '../../analytics/history';
import { useFormatter } from '../../hooks/useFormatter';
import type { ChartOptions } from '../../models/chartConfig';
import type { CardAppearance } from './ChartCard';
import type { ChartContext } from './text/chartContext';
import { formatChartTitle } from './text/chartTitle';
import { CycleChart } from './types/CycleChart';
import { EmptyChart } from './types/EmptyChart';
import { HeatmapChart } from './types/HeatmapChart';
import { HistogramChart } from './types/HistogramChart';
import { PieChart } from './types/PieChart';
import { ScatterChart } from './types/ScatterChart';
import { TimeChart } from './types/TimeChart';

interface MetricChartProps extends Omit<CardAppearance, 'title'> {
  history: MetricHistory;
  options: ChartOptions;
  plotHeight?: number;
  /** Called when a day of a heatmap is tapped. */
  onOpenDay?(day: DayIndex): void;
}

/** The card of one chart of any type. Its data is computed when history or options changes. */
export function MetricChart({
  history,
  options,
  plotHeight,
  onOpenDay,
  ...appearance
}: MetricChartProps) {
  const formatter = useFormatter();
  const { metric, calendar } = history;
  const context = useMemo<ChartContext>(
    () => ({ metric, calendar, formatter, options: resolveChartOptions(metric, options) }),
    [metric, calendar, formatter, options],
  );
  const data = useMemo(() => computeChartData(history, context.options), [history, context]);
  const card = { ...appearance, title: formatChartTitle(context) };
  const chartProps = { context, card, plotHeight };

  switch (data.type) {
    case 'empty':
      return <EmptyChart {...chartProps} data={data} />;
    case 'time':
      return <TimeChart {...chartProps} data={data} />;
    case 'cycle':
      return <CycleChart {...chartProps} data={data} />;
    case 'histogram':
      return <HistogramChart {...chartProps} data={data} />;
    case 'pie':
      return <PieChart {...chartProps} data={data} />;
    case 'heatmap':
      return <HeatmapChart {...chartProps} data={data} onOpenDay={onOpenDay} />;
    case 'scatter':
      return <ScatterChart {...chartProps} data={data} />;
  }
}
