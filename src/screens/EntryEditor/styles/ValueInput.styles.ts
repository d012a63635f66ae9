import { createStyles } from '../../../hooks/useTheme';
import { applyOpacity, fonts } from '../../../theme';

export const LINE_HEIGHT_RATIO = 1.22;

export const useStyles = createStyles(({ colors, spacing, radius, size }) => ({
  touchTarget: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
  },
  field: {
    flexShrink: 1,
    borderRadius: radius.field,
    backgroundColor: applyOpacity(colors.primaryContainer, 0),
  },
  selected: { backgroundColor: colors.primaryContainer },
  text: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'], includeFontPadding: false },
  sizingText: { paddingHorizontal: spacing.xxs, opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    color: colors.text,
    textAlign: 'center',
  },
  invalid: { color: colors.error },
  caret: {
    position: 'absolute',
    top: '12%',
    bottom: '12%',
    end: 0,
    width: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  unit: { flexShrink: 1 },
}));
