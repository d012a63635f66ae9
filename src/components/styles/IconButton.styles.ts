import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ colors, radius, size }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.primaryContainer },
}));
