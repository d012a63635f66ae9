import type { ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Card } from '../../../components/Card';
import { useTheme } from '../../../hooks/useTheme';
import { useStyles } from '../styles/SwipeableCard.styles';

const ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 48;
/** The content moves by the drag distance divided by this. */
const FRICTION = 3;

interface SwipeableCardProps {
  /** offset: -1 for a swipe to the right (previous page), 1 for a swipe to the left (next page). */
  onSwipe(offset: number): void;
  children: ReactNode;
}

export function SwipeableCard({ onSwipe, children }: SwipeableCardProps) {
  const styles = useStyles();
  const { animationDurationMs: duration } = useTheme();
  const translateX = useSharedValue(0);
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.value }],
  }));

  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      translateX.value = translationX / FRICTION;
    },
    onDeactivate: ({ translationX, canceled }) => {
      translateX.value = withTiming(0, { duration });
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={panGesture}>
        <Animated.View style={translationStyle}>{children}</Animated.View>
      </GestureDetector>
    </Card>
  );
}
