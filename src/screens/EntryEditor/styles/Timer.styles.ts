import { createStyles } from '../../../hooks/useTheme';

export const BADGE_SIZE = 64;

export const useStyles = createStyles(({ spacing, size }) => ({
  display: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hint: { paddingHorizontal: spacing.xl },
  // minHeight keeps the display in place when the button appears.
  actions: { minHeight: size.control },
}));
