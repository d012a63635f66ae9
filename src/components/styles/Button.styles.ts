import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius, size, borderWidth }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: size.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.md, gap: spacing.xs },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth },
  destructive: { backgroundColor: colors.error },
  text: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
