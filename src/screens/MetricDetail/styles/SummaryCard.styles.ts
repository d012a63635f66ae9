import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing, size }) => ({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.touchTarget,
  },
  texts: { flex: 1 },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
}));
