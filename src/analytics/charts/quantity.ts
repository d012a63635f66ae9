import type { ChartOptions } from '../../models/chartConfig';
import type { Measurement } from '../../models/measurement';

/** 'yesShare' is a fraction from 0 to 1; 'occurrences' counts events or true values. */
export type QuantityType =
  | 'number'
  | 'duration'
  | 'rating'
  | 'boolean'
  | 'yesShare'
  | 'occurrences'
  | 'entryCount';

/** What plotted values mean. It differs from the metric's kind: a sum of ratings is not a rating. */
export interface Quantity {
  type: QuantityType;
  unit?: string;
}

export const ENTRY_COUNT: Quantity = { type: 'entryCount' };

type QuantityOptions = Partial<
  Pick<ChartOptions, 'grouping' | 'aggregate' | 'accumulate' | 'difference'>
>;

/** Without options, returns the quantity of one entry's value. */
export function getQuantity(measurement: Measurement, options: QuantityOptions = {}): Quantity {
  const { grouping = 'none', aggregate = measurement.aggregate } = options;
  const isTransformed = Boolean(options.accumulate || options.difference);
  const isEntryValue = grouping === 'none' && !isTransformed;
  const isAverage = grouping !== 'none' && aggregate === 'avg';
  switch (measurement.kind) {
    case 'number':
      return { type: 'number', unit: measurement.unit };
    case 'duration':
      return { type: 'duration' };
    case 'rating':
      return { type: isEntryValue || (isAverage && !isTransformed) ? 'rating' : 'number' };
    case 'boolean':
      if (isEntryValue) {
        return { type: 'boolean' };
      }
      return { type: isAverage ? 'yesShare' : 'occurrences' };
    case 'event':
      return { type: 'occurrences' };
  }
}
