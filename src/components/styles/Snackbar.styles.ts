import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, radius, size }) => ({
  wrapper: { paddingBottom: spacing.xs, paddingHorizontal: spacing.sm },
  snackbar: { borderRadius: radius.card },
  action: { minHeight: size.touchTarget },
}));
