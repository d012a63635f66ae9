import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius, borderWidth }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // Three chips share a row.
  chipCell: { flexGrow: 1, minWidth: '31%' },
  chip: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  weekdays: { gap: spacing.sm },
  bounds: { flexDirection: 'row', gap: spacing.sm },
  bound: { flex: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xxs,
    borderRadius: radius.field,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
