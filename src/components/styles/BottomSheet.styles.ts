import { createStyles } from '../../hooks/useTheme';

/** Clears the tallest status bar and leaves part of the backdrop pressable. */
const MIN_TOP_OFFSET = 80;

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: MIN_TOP_OFFSET,
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  title: {
    flexShrink: 0,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xl,
    marginBottom: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  contentAboveFooter: { paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.md },
}));
