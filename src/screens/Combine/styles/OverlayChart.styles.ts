import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginTop: -spacing.md },
  figure: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingEnd: spacing.sm },
  headline: { minHeight: spacing.xxl },
  hidden: { opacity: 0 },
  readout: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
