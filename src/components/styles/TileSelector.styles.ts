import { createStyles } from '../../hooks/useTheme';

const TILE_GAP = 6;

export const useStyles = createStyles(({ colors, spacing, radius, size, borderWidth }) => ({
  grid: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: size.row,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
}));
