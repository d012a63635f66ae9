import { useEffect, useMemo, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export type FilterRow = 'bounds' | 'note' | 'weekdays';

/** Scrolls a row of the filters section to just below the preview, where the keyboard leaves room. */
export function useFilterScroll() {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  /** The section's offset in the scroll view, and each row's offset in the section. */
  const offsetsRef = useRef({ section: 0, bounds: 0, note: 0, weekdays: 0 });
  const focusedRowRef = useRef<FilterRow>('bounds');

  const filterScroll = useMemo(
    () => ({
      scrollViewRef,
      createLayoutHandler: (name: FilterRow | 'section') => (event: LayoutChangeEvent) => {
        offsetsRef.current[name] = event.nativeEvent.layout.y;
      },
      setFocusedRow(row: FilterRow) {
        focusedRowRef.current = row;
      },
      scrollToRow(row: FilterRow) {
        const y = offsetsRef.current.section + offsetsRef.current[row];
        scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
      },
    }),
    [isMotionReduced],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      filterScroll.scrollToRow(focusedRowRef.current),
    );
    return () => subscription.remove();
  }, [filterScroll]);

  return filterScroll;
}

export type FilterScroll = ReturnType<typeof useFilterScroll>;
