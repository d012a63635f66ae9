import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  summaryTitle: { paddingTop: spacing.sm },
}));
