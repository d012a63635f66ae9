import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md },
}));
