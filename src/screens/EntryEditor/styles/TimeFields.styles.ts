import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius, size, borderWidth }) => ({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.control,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));
