import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius, borderWidth }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
