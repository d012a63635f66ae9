import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, size }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { maxWidth: '100%', minHeight: size.touchTarget, paddingEnd: spacing.sm },
  value: { flexDirection: 'row', alignItems: 'center' },
  figure: { flexShrink: 1 },
}));
