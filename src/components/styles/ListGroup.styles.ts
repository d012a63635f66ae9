import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, borderWidth }) => ({
  group: { padding: 0, overflow: 'hidden' },
  divider: { height: borderWidth, marginHorizontal: spacing.lg },
}));
