import { createStyles } from '../../../hooks/useTheme';

export const COLUMN_COUNT = 6;
/** The partial row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 6.5;

export const useStyles = createStyles(({ spacing, size }) => ({
  search: { marginHorizontal: spacing.lg },
  list: { height: VISIBLE_ROW_COUNT * size.row, marginVertical: spacing.sm },
  listContent: { paddingHorizontal: spacing.lg },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: `${100 / COLUMN_COUNT}%`,
    height: size.row,
  },
  emptyText: { padding: spacing.xl },
}));
