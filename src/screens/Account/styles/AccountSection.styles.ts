import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  signOutButton: { marginVertical: -spacing.sm, marginHorizontal: -spacing.md },
}));
