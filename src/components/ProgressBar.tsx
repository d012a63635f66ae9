import clamp from 'lodash/clamp';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../hooks/useTheme';
import { useStyles } from './styles/ProgressBar.styles';

interface ProgressBarProps {
  /** Accessibility label. */
  label: string;
  /** Clamped to 0 to 1. */
  fraction: number;
  /** Hex colour. Default: the accent colour. */
  tint?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, tint, style }: ProgressBarProps) {
  const styles = useStyles();
  const { colors, animationDurationMs: duration } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, { duration }) }));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: tint ?? colors.accent }, widthStyle]}
      />
    </View>
  );
}
