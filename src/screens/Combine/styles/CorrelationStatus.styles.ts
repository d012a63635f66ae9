import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  progressBar: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
}));
