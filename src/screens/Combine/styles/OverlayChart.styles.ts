import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginTop: -spacing.md },
  figure: { width: '50%', paddingEnd: spacing.sm },
}));
