import { createStyles } from '../../../hooks/useTheme';

export const useStyles = createStyles(({ spacing }) => ({
  controls: { gap: spacing.sm, padding: spacing.lg },
  durationFields: { flexDirection: 'row', gap: spacing.sm },
  // Proportional to the widths of each field's digits and unit.
  hours: { flex: 7 },
  minutes: { flex: 10 },
  seconds: { flex: 7 },
}));
