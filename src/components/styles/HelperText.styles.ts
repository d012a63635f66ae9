import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
}));
