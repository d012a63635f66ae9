import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, borderWidth }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pinnedContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: borderWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerInset: { backgroundColor: colors.surface },
}));
