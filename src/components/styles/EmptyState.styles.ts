import { createStyles } from '../../hooks/useTheme';

export const BADGE_SIZE = 64;

export const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  column: { alignSelf: 'stretch', gap: spacing.md },
}));
