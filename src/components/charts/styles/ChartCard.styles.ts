import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, size }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  // The actions overlap the card's padding, so that the headline can use the whole width.
  actions: { position: 'absolute', top: spacing.xxs, right: spacing.xs, flexDirection: 'row' },
  heading: { minHeight: spacing.xl },
  title: { marginRight: spacing.xxl, marginBottom: spacing.xxs },
  hidden: { opacity: 0 },
  readout: { position: 'absolute', top: 0, left: 0, right: 0 },
  readoutTitle: {
    marginRight: spacing.xl + size.touchTarget,
    marginBottom: spacing.xxs,
    // A readout can contain a unit, in which letter case is significant.
    textTransform: 'none',
    letterSpacing: 0,
  },
  body: { justifyContent: 'center', gap: spacing.sm },
}));
