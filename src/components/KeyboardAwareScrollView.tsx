import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FocusedFieldContext } from '../hooks/useFocusedField';
import { useTheme } from '../hooks/useTheme';
import { styles } from './styles/KeyboardAwareScrollView.styles';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface KeyboardAwareScrollViewProps
  extends Pick<ScrollViewProps, 'alwaysBounceVertical' | 'contentContainerStyle' | 'children'> {
  ref?: RefObject<ScrollView | null>;
}

/**
 * Keeps the focused field and its error visible when the keyboard shrinks the viewport or the
 * field grows. iOS does neither, and automaticallyAdjustKeyboardInsets ignores a footer.
 */
export function KeyboardAwareScrollView({
  ref,
  alwaysBounceVertical,
  contentContainerStyle,
  children,
}: KeyboardAwareScrollViewProps) {
  const margin = useTheme().spacing.lg;
  const isMotionReduced = useReducedMotion();
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const fieldHeightRef = useRef(0);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const scrollToFocusedField = useCallback(
    ({ onlyIfResized = false } = {}) => {
      if (!contentRef.current) {
        return;
      }
      focusedFieldRef.current?.measureLayout(contentRef.current, (_x, fieldTop, _width, height) => {
        const isResized = height !== fieldHeightRef.current;
        fieldHeightRef.current = height;
        const viewport = viewportRef.current;
        const minOffset = fieldTop + height + margin - viewport.height;
        const y = Math.max(minOffset, Math.min(viewport.offset, fieldTop));
        if (y !== viewport.offset && (isResized || !onlyIfResized)) {
          scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
        }
      });
    },
    [isMotionReduced, margin, scrollViewRef],
  );

  const registerField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
      return () => {
        if (focusedFieldRef.current === field) {
          focusedFieldRef.current = null;
        }
      };
    },
    [scrollToFocusedField],
  );

  // iOS clamps scrollTo to the viewport's size on screen, which is final only after the animation.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedField());
    return () => subscription.remove();
  }, [scrollToFocusedField]);

  return (
    <FocusedFieldContext value={registerField}>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={alwaysBounceVertical}
        contentContainerStyle={styles.content}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        keyboardShouldPersistTaps="handled"
        // A field keeps its focus while the user scrolls away and expands another section.
        onContentSizeChange={() => scrollToFocusedField({ onlyIfResized: true })}
        onLayout={({ nativeEvent }) => {
          const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
          viewportRef.current.height = nativeEvent.layout.height;
          if (hasShrunk) {
            scrollToFocusedField();
          }
        }}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
      >
        <View ref={contentRef} style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </FocusedFieldContext>
  );
}
