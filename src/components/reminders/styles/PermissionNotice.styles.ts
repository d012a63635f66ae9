import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  notice: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.errorContainer,
  },
  button: { alignSelf: 'flex-start', marginTop: spacing.sm },
}));
