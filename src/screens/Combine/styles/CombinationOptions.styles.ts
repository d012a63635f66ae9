import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  options: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  grouping: { flex: 3 },
  type: { flex: 2 },
}));
