import inRange from 'lodash/inRange';
import { useMemo } from 'react';
import { FlatList, View } from 'react-native';
import Svg from 'react-native-svg';
import type { HeatmapData } from '../../../analytics/charts/heatmap';
import {
  computeHeatmapLayout,
  type HeatmapSection,
} from '../../../analytics/charts/layout/heatmapLayout';
import { getSectionRange } from '../../../analytics/charts/layout/heatmapSection';
import type { DayIndex } from '../../../analytics/day';
import { useCalendar } from '../../../hooks/useCalendar';
import { useViewport } from '../hooks/useViewport';
import { useStyles } from '../styles/Heatmap.styles';
import { AxisLabels } from './AxisLabels';
import { HeatmapSectionView } from './HeatmapSectionView';

/** A section is at most 280 points wide, and the newest can be one column. */
const INITIAL_SECTION_COUNT = 3;
/** The rendered extent of the list, in visible widths. */
const WINDOW_SIZE = 5;

interface HeatmapPlotProps {
  data: HeatmapData;
  color: string;
  height?: number;
  /** Spoken by screen readers in place of the plot. */
  summary: string;
  selectedDay?: DayIndex;
  onPressDay(day: DayIndex): void;
}

export function HeatmapPlot({ height, summary, selectedDay, ...sectionProps }: HeatmapPlotProps) {
  const styles = useStyles();
  const calendar = useCalendar();
  const { viewport, onLayout } = useViewport(height);
  const { range } = sectionProps.data;
  const layout = useMemo(
    () => computeHeatmapLayout(range, calendar, viewport),
    [range, calendar, viewport],
  );

  function renderSection({ item: section }: { item: HeatmapSection }) {
    const { firstDay, lastDay } = getSectionRange(section, range);
    const hasSelection = selectedDay !== undefined && inRange(selectedDay, firstDay, lastDay + 1);
    return (
      <HeatmapSectionView
        {...sectionProps}
        layout={layout}
        section={section}
        viewport={viewport}
        selectedDay={hasSelection ? selectedDay : undefined}
      />
    );
  }

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.plot}>
      <Svg width={layout.gutterWidth} height={layout.height}>
        <AxisLabels labels={layout.rowLabels} fontSize={viewport.fontSize} />
      </Svg>
      <View style={styles.grid}>
        {layout.isScrollable ? (
          <FlatList
            horizontal
            inverted
            data={layout.sections}
            keyExtractor={section => String(section.firstDay)}
            renderItem={renderSection}
            initialNumToRender={INITIAL_SECTION_COUNT}
            windowSize={WINDOW_SIZE}
            showsHorizontalScrollIndicator={false}
          />
        ) : (
          renderSection({ item: layout.sections[0] })
        )}
      </View>
    </View>
  );
}
