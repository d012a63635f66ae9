import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryContainer },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    justifyContent: 'center',
    gap: spacing.xxs,
    width: spacing.xxl,
    height: spacing.md,
    marginTop: spacing.xxs,
  },
  dot: { width: spacing.xs, height: spacing.xs, borderRadius: radius.pill },
}));
