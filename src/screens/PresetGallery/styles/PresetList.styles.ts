import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  content: { paddingBottom: spacing.md },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', paddingHorizontal: spacing.md },
  cell: { padding: spacing.xs },
}));
