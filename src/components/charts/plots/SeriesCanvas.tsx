import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { SeriesLayout } from '../../../analytics/charts/layout/seriesLayout';
import type { Viewport } from '../../../analytics/charts/layout/viewport';
import { useTheme } from '../../../hooks/useTheme';
import { Axes } from './Axes';
import { LayerMarks } from './LayerMarks';

interface SeriesCanvasProps {
  layout: SeriesLayout<unknown>;
  viewport: Viewport;
  colors: string[];
}

function Canvas({ layout, viewport, colors }: SeriesCanvasProps) {
  const theme = useTheme();
  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Axes frame={layout.frame} fontSize={viewport.fontSize} />
      {layout.layers.map(({ shapes }, index) => (
        <LayerMarks key={index} shapes={shapes} color={colors[index]} />
      ))}
      <Path
        d={layout.goalPath}
        fill="none"
        stroke={theme.colors.textOnVariant}
        strokeWidth={1.25}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}

/** Axes and marks. It does not render again when the selection changes. */
export const SeriesCanvas = memo(
  Canvas,
  (previous, next) => previous.layout === next.layout && isEqual(previous.colors, next.colors),
);
