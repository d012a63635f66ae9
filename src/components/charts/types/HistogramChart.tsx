import { useMemo } from 'react';
import type { HistogramData } from '../../../analytics/charts/histogram';
import { buildHistogramText, formatHistogramLabel } from '../text/histogramText';
import type { ChartProps } from './chartProps';
import { SeriesChart } from './SeriesChart';

export function HistogramChart({ data, context, ...chartProps }: ChartProps<HistogramData>) {
  const text = useMemo(() => buildHistogramText(context, data), [context, data]);
  const color = context.metric.colour;
  return (
    <SeriesChart
      {...chartProps}
      model={data.plot}
      text={text}
      colors={[color]}
      legendItems={[{ label: formatHistogramLabel(context), color }]}
    />
  );
}
