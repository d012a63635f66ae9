import { createStyles } from '../../../hooks/useTheme';
import { fonts } from '../../../theme';

export const useStyles = createStyles(({ colors }) => ({
  match: {
    fontFamily: fonts.semibold,
    color: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
