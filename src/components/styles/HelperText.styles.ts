import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { padding: spacing.xxs },
  text: { flexShrink: 1 },
}));
