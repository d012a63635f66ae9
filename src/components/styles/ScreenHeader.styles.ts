import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, size }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: size.row,
    paddingHorizontal: spacing.xs,
  },
  tabHeader: {
    minHeight: size.row + spacing.lg,
    paddingVertical: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
  },
  titles: { flex: 1 },
  titlesWithoutActions: { marginEnd: spacing.md },
}));
