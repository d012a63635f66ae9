import { createStyles } from '../../../hooks/useTheme';
import { textVariants } from '../../../theme';

export const BADGE_SIZE = 64;
export const EVENT_BADGE_SIZE = 96;

const VALUE_ROW_HEIGHT = 80;

// The minimum heights keep the controls below in place when the value or its hint changes.
export const useStyles = createStyles(({ colors, spacing, size }) => ({
  padded: { paddingVertical: spacing.sm },
  // Moves the controls below the value down, within reach of the thumb.
  expanded: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  badge: { alignSelf: 'center' },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: VALUE_ROW_HEIGHT,
  },
  inputs: { flex: 1, justifyContent: 'center' },
  inputsAfterSign: { marginEnd: size.touchTarget },
  caption: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: textVariants.bodySmall.lineHeight + spacing.sm + size.progressBar,
  },
  progressBar: { width: '50%', backgroundColor: colors.border },
}));
