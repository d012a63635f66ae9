import { createStyles } from '../../hooks/useTheme';
import { textVariants } from '../../theme';

export const useStyles = createStyles(({ colors, spacing, radius, size, borderWidth }) => ({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  icon: { paddingStart: spacing.md },
  multilineIcon: { alignSelf: 'flex-start', paddingTop: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2 * borderWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  multilineInput: { paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
  suffix: { maxWidth: '40%', paddingEnd: spacing.md },
  multilineSuffix: { alignSelf: 'flex-end', paddingBottom: spacing.md },
}));
