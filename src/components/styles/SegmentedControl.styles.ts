import { createStyles } from '../../hooks/useTheme';

const SEGMENT_INSET = 3;

export const useStyles = createStyles(({ colors, spacing, radius, size, borderWidth }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: size.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.card - SEGMENT_INSET,
    borderWidth,
    borderColor: colors.surfaceVariant,
  },
  selected: { borderColor: colors.border, backgroundColor: colors.surfaceSelected },
}));
