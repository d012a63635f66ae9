import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  plot: { flexDirection: 'row' },
  grid: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  swatches: { flexDirection: 'row', gap: spacing.xxs },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: spacing.xs },
}));
