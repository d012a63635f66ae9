import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, size }) => ({
  grid: { flexDirection: 'row', rowGap: spacing.sm },
  multiRow: { flexWrap: 'wrap' },
  cell: { flexShrink: 1, minHeight: size.touchTarget, paddingEnd: spacing.xs },
  value: { flexDirection: 'row', alignItems: 'center' },
  figure: { flexShrink: 1 },
}));
