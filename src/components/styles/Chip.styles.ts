import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius, size, borderWidth }) => ({
  touchTarget: { flexShrink: 1, paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
