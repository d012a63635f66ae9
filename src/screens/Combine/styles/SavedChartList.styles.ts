import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  chart: { flex: 1 },
}));
