import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../models/icons';
import type { ColorName } from '../theme';
import { Icon } from './Icon';
import { useStyles } from './styles/IconButton.styles';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Accessibility label. */
  label: string;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  isFilled,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  const { size } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={isFilled ? 'primary' : color} size={size.iconLarge} />
    </Touchable>
  );
}
