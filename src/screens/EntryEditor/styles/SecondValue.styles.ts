import { createStyles } from '../../../hooks/useTheme';

const MIN_CONTROLS_WIDTH = 184;

export const useStyles = createStyles(({ colors, spacing, radius, borderWidth }) => ({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    padding: spacing.xs,
    paddingStart: spacing.md,
    borderRadius: radius.field,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  name: { flexShrink: 1 },
  controls: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: MIN_CONTROLS_WIDTH,
    alignItems: 'center',
  },
  inputs: { flex: 1, justifyContent: 'flex-end', marginEnd: spacing.xs },
}));
