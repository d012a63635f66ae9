import { createStyles } from '../../../hooks/useTheme';
import { textVariants } from '../../../theme';

export const MIN_FONT_SIZE = textVariants.body.fontSize;
/** The width of a tabular digit of Inter Bold, divided by the font size. */
export const DIGIT_WIDTH_RATIO = 0.66;
/** Reserved for each input's unit and gaps. A longer unit wraps below the text. */
export const UNIT_WIDTH = 36;

export const useStyles = createStyles(({ spacing }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
  },
}));
