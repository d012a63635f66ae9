import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg },
  link: { alignSelf: 'flex-start', marginVertical: -spacing.sm, marginHorizontal: -spacing.md },
}));
