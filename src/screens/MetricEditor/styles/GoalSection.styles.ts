import { createStyles } from '../../../hooks/useTheme';

const MIN_DURATION_FIELD_WIDTH = 92;

export const useStyles = createStyles(({ spacing }) => ({
  controls: { gap: spacing.sm, padding: spacing.lg },
  durationFields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  durationField: { flexGrow: 1, flexBasis: MIN_DURATION_FIELD_WIDTH },
}));
