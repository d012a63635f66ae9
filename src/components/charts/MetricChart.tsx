import { useDeferredValue, useMemo } from 'react';
import { resolveChartOptions } from '../../analytics/charts/availability';
import { computeChartData } from '../../analytics/charts/chartData';
import type { DayIndex } from '../../analytics/day';
import type { MetricHistory } from '../../analytics/history';
import { useFormatter } from '../../hooks/useFormatter';
import type { ChartOptions } from '../../models/chartConfig';
import { ChartCard, type CardAppearance } from './ChartCard';
import { DEFAULT_PLOT_HEIGHT } from './hooks/useViewport';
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
  const latestContext = useMemo(
    () => ({ ...history, formatter, options: resolveChartOptions(history.metric, options) }),
    [history, formatter, options],
  );
  // A deferred render yields between components, so large charts do not block input together.
  const context = useDeferredValue<(MetricHistory & ChartContext) | null>(latestContext, null);
  const data = useMemo(() => context && computeChartData(context, context.options), [context]);
  const card = { ...appearance, title: formatChartTitle(context ?? latestContext) };
  if (!context || !data) {
    return <ChartCard minBodyHeight={plotHeight ?? DEFAULT_PLOT_HEIGHT} {...card} />;
  }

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
