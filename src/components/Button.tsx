import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../models/icons';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './styles/Button.styles';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'onPrimary',
  text: 'primary',
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  style,
  onPress,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const { colors, size } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden size={size.iconSmall} color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={size.iconMedium} />}
      <AppText
        variant={isCompact ? 'control' : 'body'}
        weight="semibold"
        align="center"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
