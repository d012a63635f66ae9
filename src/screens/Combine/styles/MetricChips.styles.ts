import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
  addChip: { borderStyle: 'dashed', borderColor: colors.accent },
}));
