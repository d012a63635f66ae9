import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ colors, radius, size }) => ({
  track: {
    height: size.progressBar,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: size.progressBar, borderRadius: radius.pill },
}));
