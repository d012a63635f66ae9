import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  subtitle: { marginHorizontal: spacing.lg, marginTop: -spacing.sm, marginBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
