import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  legend: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.sm },
  label: { flexShrink: 1 },
}));
