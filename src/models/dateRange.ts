export const RANGE_PRESETS = ['7d', '30d', '90d', '1y', 'all'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Inclusive local dates as YYYY-MM-DD. */
export interface CustomRange {
  from: string;
  to: string;
}

export type DateRange = RangePreset | CustomRange;
