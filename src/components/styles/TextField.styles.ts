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
  multilineField: { flexWrap: 'wrap' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  icon: { justifyContent: 'center', minHeight: size.icon, paddingStart: spacing.md },
  multilineIcon: { alignSelf: 'flex-start', marginTop: spacing.md },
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
  // Takes a line of its own, so that the text keeps the full width.
  multilineSuffix: {
    width: '100%',
    maxWidth: '100%',
    marginTop: -spacing.sm,
    paddingBottom: spacing.sm,
    textAlign: 'right',
  },
}));
