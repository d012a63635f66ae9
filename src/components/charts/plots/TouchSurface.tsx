import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { Position } from '../../../analytics/charts/layout/viewport';

/** A drag selects after this horizontal distance, unless it has moved vertically as far first. */
export const TOUCH_SLOP = 8;

export interface SelectionProps<Point> {
  /** Spoken by screen readers in place of the plot. */
  summary: string;
  selectedPoint?: Point;
  /** point is undefined when a tap on the selected point clears it. */
  onSelect(point: Point | undefined): void;
}

interface TouchSurfaceProps<Point>
  extends SelectionProps<Point>,
    Pick<ViewProps, 'style' | 'onLayout' | 'children'> {
  findPointAt(position: Position): Point | undefined;
}

/** Selects a point on a tap or a horizontal drag. A vertical drag is left to the scroll view. */
export function TouchSurface<Point>({
  summary,
  selectedPoint,
  onSelect,
  findPointAt,
  ...viewProps
}: TouchSurfaceProps<Point>) {
  function handleDrag(position: Position) {
    const point = findPointAt(position);
    if (point !== selectedPoint) {
      onSelect(point);
    }
  }

  function handleTap(position: Position) {
    const point = findPointAt(position);
    onSelect(point === selectedPoint ? undefined : point);
  }

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onActivate: handleDrag,
    onUpdate: handleDrag,
  });
  const tap = useTapGesture({ runOnJS: true, maxDistance: TOUCH_SLOP, onActivate: handleTap });
  const gesture = useCompetingGestures(drag, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View accessible role="img" aria-label={summary} collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
