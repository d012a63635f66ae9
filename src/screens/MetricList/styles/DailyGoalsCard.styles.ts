import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius, size }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  segments: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: size.progressBar,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  filledSegment: { backgroundColor: colors.accent },
}));
