import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(() => ({
  spinner: { flex: 1 },
}));
