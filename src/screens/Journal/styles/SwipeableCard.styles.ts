import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  card: { padding: spacing.xs, overflow: 'hidden' },
}));
