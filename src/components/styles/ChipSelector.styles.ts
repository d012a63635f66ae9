import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
