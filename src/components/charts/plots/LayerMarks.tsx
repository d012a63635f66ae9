import { Path } from 'react-native-svg';
import type { BarShapes, LineShapes } from '../../../analytics/charts/layout/marks';
import { useTheme } from '../../../hooks/useTheme';
import { PARTIAL_BAR_OPACITY } from '../palette';

const AREA_OPACITY = 0.12;
const STROKE_WIDTHS = { regular: 2.25, dense: 1.25, dot: 1.5 };

export function LayerMarks({ shapes, color }: { shapes: BarShapes | LineShapes; color: string }) {
  const { colors } = useTheme();
  if (shapes.type === 'bar') {
    return (
      <>
        <Path d={shapes.barsPath} fill={color} />
        <Path d={shapes.partialBarsPath} fill={color} fillOpacity={PARTIAL_BAR_OPACITY} />
      </>
    );
  }
  return (
    <>
      <Path d={shapes.areaPath} fill={color} fillOpacity={AREA_OPACITY} />
      <Path
        d={shapes.linePath}
        fill="none"
        stroke={color}
        strokeWidth={shapes.isDense ? STROKE_WIDTHS.dense : STROKE_WIDTHS.regular}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={shapes.dotsPath}
        fill={color}
        stroke={colors.surface}
        strokeWidth={STROKE_WIDTHS.dot}
      />
      <Path
        d={shapes.partialDotsPath}
        fill={colors.surface}
        stroke={color}
        strokeWidth={STROKE_WIDTHS.dot}
      />
    </>
  );
}
