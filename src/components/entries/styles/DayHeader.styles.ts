import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, size }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touchTarget,
    marginTop: spacing.xs,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
