import { createStyles } from '../../../hooks/useTheme';

const MIN_TITLE_WIDTH = 120;
export const MIN_CONTROL_WIDTH = 156;

export const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flexShrink: 1, minWidth: MIN_TITLE_WIDTH },
  control: { flexGrow: 1 },
}));
