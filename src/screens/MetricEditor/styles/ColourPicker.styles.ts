import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, spacing, radius, size }) => ({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  // A basis below 20% fits five cells in a row regardless of pixel rounding.
  cell: {
    flexBasis: '19%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: size.touchTarget,
  },
  ring: {
    padding: spacing.xxs,
    borderRadius: radius.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.background,
  },
  swatch: { width: spacing.xxl, height: spacing.xxl, borderRadius: radius.pill },
}));
