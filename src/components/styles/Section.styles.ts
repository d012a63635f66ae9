import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
}));
