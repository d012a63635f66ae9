import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
