import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius, size, borderWidth }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -spacing.xxs },
  touchTarget: {
    flexShrink: 1,
    justifyContent: 'center',
    width: size.control,
    minHeight: size.touchTarget,
    padding: spacing.xxs,
  },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
}));
