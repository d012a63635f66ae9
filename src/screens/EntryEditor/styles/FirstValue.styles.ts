import { createStyles } from '../../../hooks/useTheme';
import { textVariants } from '../../../theme';

export const EVENT_BADGE_SIZE = 72;

const VALUE_ROW_HEIGHT = 80;

// The minimum heights keep the controls below in place when the value, its hint or the mode changes.
export const useStyles = createStyles(({ spacing, size }) => ({
  container: { gap: spacing.xs },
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
  progressBar: { width: '50%' },
}));
