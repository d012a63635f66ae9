import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.errorContainer,
  },
  message: { flex: 1 },
}));
