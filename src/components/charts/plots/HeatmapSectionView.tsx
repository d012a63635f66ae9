import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { OUTLINE_SHADE, type HeatmapData } from '../../../analytics/charts/heatmap';
import type { HeatmapLayout, HeatmapSection } from '../../../analytics/charts/layout/heatmapLayout';
import {
  buildCellPath,
  computeSectionShapes,
  findDayAt,
} from '../../../analytics/charts/layout/heatmapSection';
import type { Position, Viewport } from '../../../analytics/charts/layout/viewport';
import type { DayIndex } from '../../../analytics/day';
import { useTheme } from '../../../hooks/useTheme';
import { SHADE_OPACITIES } from '../palette';
import { AxisLabels } from './AxisLabels';
import { TOUCH_SLOP } from './TouchSurface';

const OUTLINE = { fill: 'none', strokeWidth: 1.5 };

interface HeatmapSectionViewProps {
  data: HeatmapData;
  layout: HeatmapLayout;
  section: HeatmapSection;
  viewport: Viewport;
  color: string;
  /** Defined only for the section that contains it. */
  selectedDay?: DayIndex;
  onPressDay(day: DayIndex): void;
}

function SectionView({
  data,
  layout,
  section,
  viewport,
  color,
  selectedDay,
  onPressDay,
}: HeatmapSectionViewProps) {
  const { colors } = useTheme();
  const { emptyPath, shadePaths, columnLabels } = useMemo(
    () => computeSectionShapes(data, layout, section, viewport),
    [data, layout, section, viewport],
  );

  function handleTap(position: Position) {
    const day = findDayAt(layout, section, data.range, position);
    if (day !== undefined) {
      onPressDay(day);
    }
  }

  const tap = useTapGesture({ runOnJS: true, maxDistance: TOUCH_SLOP, onActivate: handleTap });

  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View collapsable={false}>
        <Svg width={section.width} height={layout.height}>
          <AxisLabels labels={columnLabels} fontSize={viewport.fontSize} />
          <Path d={emptyPath} fill={colors.surfaceVariant} />
          <Path d={shadePaths[OUTLINE_SHADE]} stroke={color} {...OUTLINE} />
          {SHADE_OPACITIES.map((opacity, index) => (
            <Path key={opacity} d={shadePaths[index + 1]} fill={color} fillOpacity={opacity} />
          ))}
          {selectedDay !== undefined && (
            <Path
              d={buildCellPath(layout, section, selectedDay)}
              stroke={colors.text}
              {...OUTLINE}
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}

export const HeatmapSectionView = memo(SectionView);
