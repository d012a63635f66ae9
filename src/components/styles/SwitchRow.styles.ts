import { createStyles } from '../../hooks/useTheme';

const THUMB_SIZE = 22;
const TRACK_PADDING = 3;
export const THUMB_OFFSET = 18;

export const useStyles = createStyles(({ colors, radius, opacity }) => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.accent },
  trackDisabled: { opacity: opacity.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.switchThumb,
  },
}));
