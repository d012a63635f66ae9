import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';
import { THUMB_OFFSET, useStyles } from './styles/SwitchRow.styles';

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled' | 'aria-label'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const { animationDurationMs: duration } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn, disabled && styles.trackDisabled]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}
