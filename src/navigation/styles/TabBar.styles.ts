import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius, borderWidth }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: borderWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
