import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  container: { paddingTop: spacing.sm },
  run: { gap: spacing.xs, paddingVertical: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  dates: { flexGrow: 1, flexShrink: 1 },
}));
