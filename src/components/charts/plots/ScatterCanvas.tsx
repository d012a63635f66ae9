import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { ScatterLayout } from '../../../analytics/charts/layout/scatterLayout';
import type { Viewport } from '../../../analytics/charts/layout/viewport';
import { useTheme } from '../../../hooks/useTheme';
import { Axes } from './Axes';

const DOT_OPACITY = 0.68;

interface ScatterCanvasProps {
  layout: ScatterLayout<unknown>;
  viewport: Viewport;
  color: string;
}

function Canvas({ layout, viewport, color }: ScatterCanvasProps) {
  const { colors } = useTheme();
  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Axes frame={layout.frame} fontSize={viewport.fontSize} />
      {layout.dotPaths.map((path, index) => (
        <Path key={index} d={path} fill={color} fillOpacity={DOT_OPACITY} />
      ))}
      <Path
        d={layout.trendPath}
        fill="none"
        stroke={colors.textOnVariant}
        strokeWidth={1.75}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** Axes, dots and trend line. It does not render again when the selection changes. */
export const ScatterCanvas = memo(Canvas);
