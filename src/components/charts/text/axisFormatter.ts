import type { AxisFormatter } from '../../../analytics/charts/layout/viewport';
import type { Quantity } from '../../../analytics/charts/quantity';
import { formatDuration } from '../../../i18n/formatDuration';
import type { Formatter } from '../../../i18n/formatter';
import { formatNumberLabels, formatScaledLabels } from './numberLabels';

const PERCENT_EXPONENT = -2;

export function createAxisFormatter(formatter: Formatter): AxisFormatter {
  function formatValueLabels(values: number[], { type }: Quantity): string[] {
    switch (type) {
      case 'duration':
        return values.map(value => (value === 0 ? '0' : formatDuration(value)));
      case 'boolean':
        return values.map(value => formatter.formatValue(value, { kind: type }));
      case 'yesShare':
        return formatScaledLabels(formatter, values, PERCENT_EXPONENT, '%');
      default:
        return formatNumberLabels(formatter, values);
    }
  }

  const { formatDay, formatHour, formatWeekday } = formatter;
  return { formatValueLabels, formatDay, formatHour, formatWeekday };
}
