import { useMemo } from 'react';
import { PLOT_MARGIN } from '../../analytics/charts/layout/frame';
import {
  computeSeriesLayout,
  findNearestSeriesPoint,
} from '../../analytics/charts/layout/seriesLayout';
import type { PlotPoint, SeriesPlotModel } from '../../analytics/charts/plotModel';
import { useViewport } from './hooks/useViewport';
import { SeriesCanvas } from './plots/SeriesCanvas';
import { SeriesSelection } from './plots/SeriesSelection';
import { TouchSurface, type SelectionProps } from './plots/TouchSurface';
import { plotStyles } from './styles/Plot.styles';

interface SeriesPlotProps<Point extends PlotPoint> extends SelectionProps<Point> {
  /** Memoize it: the layout is computed again when its identity changes. */
  model: SeriesPlotModel<Point>;
  /** One for each layer. */
  colors: string[];
  height?: number;
}

/** Draws lines and bars on shared axes. */
export function SeriesPlot<Point extends PlotPoint>({
  model,
  colors,
  height,
  ...selectionProps
}: SeriesPlotProps<Point>) {
  const { viewport, onLayout } = useViewport(height, PLOT_MARGIN);
  const layout = useMemo(() => computeSeriesLayout(model, viewport), [model, viewport]);
  const { selectedPoint } = selectionProps;
  const canvasProps = { layout, viewport, colors };
  return (
    <TouchSurface
      {...selectionProps}
      findPointAt={({ x }) => findNearestSeriesPoint(layout, x)}
      onLayout={onLayout}
      style={plotStyles.surface}
    >
      <SeriesCanvas {...canvasProps} />
      {selectedPoint && <SeriesSelection {...canvasProps} point={selectedPoint} />}
    </TouchSurface>
  );
}
