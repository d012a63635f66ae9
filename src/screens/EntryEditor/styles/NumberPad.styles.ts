import { createStyles } from '../../../hooks/useTheme';

const KEY_GAP = 6;

export const useStyles = createStyles(({ colors, spacing, radius, size }) => ({
  pad: { gap: KEY_GAP, marginBottom: spacing.xs },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.touchTarget + spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  compactKey: { minHeight: size.touchTarget },
  pressedKey: { backgroundColor: colors.borderStrong },
}));
