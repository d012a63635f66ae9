import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
