import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { PLOT_MARGIN } from '../../analytics/charts/layout/frame';
import {
  computeScatterLayout,
  findNearestScatterPoint,
} from '../../analytics/charts/layout/scatterLayout';
import type { ScatterPlotModel } from '../../analytics/charts/plotModel';
import type { ScatterPoint } from '../../analytics/regression';
import { useTheme } from '../../hooks/useTheme';
import { useViewport } from './hooks/useViewport';
import { ScatterCanvas } from './plots/ScatterCanvas';
import { SelectionDot } from './plots/SelectionDot';
import { TouchSurface, type SelectionProps } from './plots/TouchSurface';
import { plotStyles } from './styles/Plot.styles';

interface ScatterPlotProps<Point extends ScatterPoint> extends SelectionProps<Point> {
  /** Memoize it: the layout is computed again when its identity changes. */
  model: ScatterPlotModel<Point>;
  color: string;
  height?: number;
}

export function ScatterPlot<Point extends ScatterPoint>({
  model,
  color,
  height,
  ...selectionProps
}: ScatterPlotProps<Point>) {
  const { colors } = useTheme();
  const { viewport, onLayout } = useViewport(height, PLOT_MARGIN);
  const layout = useMemo(() => computeScatterLayout(model, viewport), [model, viewport]);
  const selectedMark = layout.marks.find(mark => mark.point === selectionProps.selectedPoint);
  return (
    <TouchSurface
      {...selectionProps}
      findPointAt={position => findNearestScatterPoint(layout, position)}
      onLayout={onLayout}
      style={plotStyles.surface}
    >
      <ScatterCanvas layout={layout} viewport={viewport} color={color} />
      {selectedMark && (
        <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
          <SelectionDot x={selectedMark.x} y={selectedMark.y} color={colors.text} />
        </Svg>
      )}
    </TouchSurface>
  );
}
