import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
  },
}));
