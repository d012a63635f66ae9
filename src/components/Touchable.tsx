import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './styles/Touchable.styles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Default: disabled. Pass false where a disabled control contains its reason as text. */
  isDimmed?: boolean;
}

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({
  style,
  disabled,
  isDimmed = Boolean(disabled),
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressableProps}
    />
  );
}
