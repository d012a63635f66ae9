import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  metric: { flex: 1 },
}));
