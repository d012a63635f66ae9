import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, radius }) => ({
  newButton: { marginEnd: spacing.sm, paddingEnd: spacing.lg, borderRadius: radius.pill },
}));
