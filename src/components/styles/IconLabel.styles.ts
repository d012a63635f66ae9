import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  text: { flexShrink: 1 },
}));
