import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type FilterRow = 'bounds' | 'weekdays';

/** Scrolls a row of the filters section to just below the preview, so that its error is visible. */
export function useFilterScroll() {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  /** The section's offset in the scroll view, and each row's offset in the section. */
  const offsetsRef = useRef({ section: 0, bounds: 0, weekdays: 0 });

  return {
    scrollViewRef,
    createLayoutHandler: (name: FilterRow | 'section') => (event: LayoutChangeEvent) => {
      offsetsRef.current[name] = event.nativeEvent.layout.y;
    },
    scrollToRow(row: FilterRow) {
      const y = offsetsRef.current.section + offsetsRef.current[row];
      scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
    },
  };
}

export type FilterScroll = ReturnType<typeof useFilterScroll>;
