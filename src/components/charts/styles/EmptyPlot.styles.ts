import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
