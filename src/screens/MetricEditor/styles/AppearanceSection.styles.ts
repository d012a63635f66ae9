import { createStyles } from '../../../hooks/useTheme';

export const BADGE_SIZE = 60;

export const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  iconButton: { alignItems: 'center', gap: spacing.xs },
}));
