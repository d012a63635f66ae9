/** Timestamps are in toISOString() form, so string order equals time order. */
export interface Entry {
  id: string;
  metricId: string;
  timestamp: string;
  endTimestamp?: string;
  /** Durations are in seconds, booleans are 0 or 1, and events have no value1. */
  value1?: number;
  value2?: number;
  note?: string;
  updatedAt: string;
  deleted: boolean;
}
