import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  navigation: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: spacing.xs },
}));
