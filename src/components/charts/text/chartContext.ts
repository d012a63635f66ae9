import type { Calendar } from '../../../analytics/calendar';
import type { Formatter } from '../../../i18n/formatter';
import type { ValueParts } from '../../../i18n/valueFormatter';
import type { ChartOptions } from '../../../models/chartConfig';
import type { Metric } from '../../../models/metric';

/** What the text of a metric's chart depends on, besides its data. */
export interface ChartContext {
  metric: Metric;
  /** The result of resolveChartOptions. */
  options: ChartOptions;
  calendar: Calendar;
  formatter: Formatter;
}

/** Replaces a card's title and headline while a point is selected. */
export interface Readout {
  title: string;
  headline: ValueParts;
}

export interface ChartText<Selection> {
  headline: ValueParts;
  /** Spoken by screen readers in place of the plot. */
  summary: string;
  formatReadout(selection: Selection): Readout;
}
