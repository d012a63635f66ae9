import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  kindSelector: { paddingHorizontal: spacing.sm, paddingTop: spacing.md },
}));
