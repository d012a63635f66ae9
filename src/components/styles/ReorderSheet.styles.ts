import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', marginEnd: -spacing.md },
}));
