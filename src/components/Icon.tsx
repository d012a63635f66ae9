import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../models/icons';
import type { ColorName } from '../theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A metric's hex colour. It overrides color. */
  tint?: string;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({ name, size, color = 'textSecondary', tint }: IconProps) {
  const theme = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size ?? theme.size.icon}
      color={tint ?? theme.colors[color]}
    />
  );
}
