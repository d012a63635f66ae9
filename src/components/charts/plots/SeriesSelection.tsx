import { StyleSheet } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { findLayerMark, type SeriesLayout } from '../../../analytics/charts/layout/seriesLayout';
import type { Viewport } from '../../../analytics/charts/layout/viewport';
import { getPointCenter, type PlotPoint } from '../../../analytics/charts/plotModel';
import { useTheme } from '../../../hooks/useTheme';
import { SelectionDot } from './SelectionDot';

const SCRIM_OPACITY = 0.58;

interface SeriesSelectionProps {
  layout: SeriesLayout<PlotPoint>;
  viewport: Viewport;
  colors: string[];
  point: PlotPoint;
}

/** Covers the canvas: fades the other bars and repeats the selected mark of each layer. */
export function SeriesSelection({ layout, viewport, colors, point }: SeriesSelectionProps) {
  const theme = useTheme();
  const { area, scaleX } = layout.frame;
  const x = scaleX(getPointCenter(point));
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      {layout.layers.some(({ shapes }) => shapes.type === 'bar') && (
        <Rect
          x={area.left}
          y={area.top}
          width={area.right - area.left}
          height={area.bottom - area.top}
          fill={theme.colors.surface}
          fillOpacity={SCRIM_OPACITY}
        />
      )}
      <Line x1={x} x2={x} y1={0} y2={area.bottom} stroke={theme.colors.textSecondary} />
      {layout.layers.map((layer, index) => {
        const mark = findLayerMark(layer, point);
        if (!mark) {
          return null;
        }
        return mark.barPath === undefined ? (
          <SelectionDot key={index} x={mark.x} y={mark.y} color={colors[index]} />
        ) : (
          <Path key={index} d={mark.barPath} fill={colors[index]} />
        );
      })}
    </Svg>
  );
}
