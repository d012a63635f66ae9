import { createStyles } from '../../hooks/useTheme';

export const useStyles = createStyles(({ radius }) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
}));
