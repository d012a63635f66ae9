import { useCallback, useMemo } from 'react';
import type { HeatmapData } from '../../../analytics/charts/heatmap';
import type { DayIndex } from '../../../analytics/day';
import { ChartCard } from '../ChartCard';
import { useReadout } from '../hooks/useReadout';
import { HeatmapPlot } from '../plots/HeatmapPlot';
import { buildHeatmapText } from '../text/heatmapText';
import type { ChartProps } from './chartProps';
import { HeatmapLegend } from './HeatmapLegend';

interface HeatmapChartProps extends ChartProps<HeatmapData> {
  onOpenDay?(day: DayIndex): void;
}

export function HeatmapChart({ data, context, card, plotHeight, onOpenDay }: HeatmapChartProps) {
  const text = useMemo(() => buildHeatmapText(context, data), [context, data]);
  const { cardProps, plotProps } = useReadout(text);
  const { summary, selectedPoint: selectedDay, onSelect } = plotProps;

  const handleCellPress = useCallback(
    (day: DayIndex) => {
      onSelect(day);
      onOpenDay?.(day);
    },
    [onSelect, onOpenDay],
  );

  return (
    <ChartCard {...card} {...cardProps}>
      <HeatmapPlot
        data={data}
        color={context.metric.colour}
        height={plotHeight}
        summary={summary}
        selectedDay={selectedDay}
        onPressDay={handleCellPress}
      />
      <HeatmapLegend data={data} context={context} />
    </ChartCard>
  );
}
