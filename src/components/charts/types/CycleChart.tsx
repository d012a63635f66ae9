import { useMemo } from 'react';
import type { CycleChartData } from '../../../analytics/charts/cycleChart';
import { NEUTRAL_COLOR } from '../palette';
import {
  buildCycleChartText,
  formatUnevenWeekdays,
  listMirroredLabels,
} from '../text/cycleChartText';
import type { ChartProps } from './chartProps';
import { SeriesChart } from './SeriesChart';

export function CycleChart({ data, context, ...chartProps }: ChartProps<CycleChartData>) {
  const text = useMemo(() => buildCycleChartText(context, data), [context, data]);
  const colors = [context.metric.colour, NEUTRAL_COLOR];
  const seriesItems = listMirroredLabels(context, data).map((label, index) => ({
    label,
    color: colors[index],
  }));
  const note = formatUnevenWeekdays(context, data);
  return (
    <SeriesChart
      {...chartProps}
      model={data.plot}
      text={text}
      colors={colors}
      legendItems={note ? [...seriesItems, { label: note }] : seriesItems}
    />
  );
}
