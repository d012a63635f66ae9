import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, size }) => ({
  container: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: size.row,
    paddingVertical: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
  },
  chips: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm, marginStart: 'auto' },
}));
