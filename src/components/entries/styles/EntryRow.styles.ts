import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, size }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: size.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  body: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
}));
