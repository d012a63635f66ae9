import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  content: { gap: spacing.md, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  spinner: {
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
}));
