import { createStyles } from '../../../hooks/useTheme';

const ACTIONS_WIDTH = 144;

export const useStyles = createStyles(({ colors, spacing }) => ({
  foreground: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row', width: ACTIONS_WIDTH },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  edit: { backgroundColor: colors.primary },
  delete: { backgroundColor: colors.error },
}));
