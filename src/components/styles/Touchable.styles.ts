import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ opacity }) => ({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
