import { createStyles } from '../../../hooks/useTheme';

const DOT_SIZE = 5;

export const useStyles = createStyles(({ colors, spacing, radius, size }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: size.control,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryContainer },
  dots: { flexDirection: 'row', gap: spacing.xxs, height: DOT_SIZE },
  dot: { width: DOT_SIZE, borderRadius: radius.pill },
}));
