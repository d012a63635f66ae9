import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius, borderWidth }) => ({
  frame: {
    overflow: 'hidden',
    borderLeftWidth: borderWidth,
    borderRightWidth: borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: borderWidth,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: borderWidth,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: borderWidth, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
