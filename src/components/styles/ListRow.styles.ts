import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, size }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
}));
