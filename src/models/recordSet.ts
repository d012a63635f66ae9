import type { ChartConfig } from './chartConfig';
import type { Entry } from './entry';
import type { Metric } from './metric';

export interface RecordSet {
  metrics: Metric[];
  entries: Entry[];
  chartConfigs: ChartConfig[];
}
