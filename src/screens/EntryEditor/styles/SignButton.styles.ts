import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ colors, borderWidth }) => ({
  outlined: { borderWidth, borderColor: colors.border, backgroundColor: colors.surface },
}));
