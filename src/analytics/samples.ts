import type { ChartFilters } from '../models/chartConfig';
import type { Entry } from '../models/entry';
import { getEntryValue, getMeasurement, type ValueField } from '../models/measurement';
import { normalizeSearchText } from '../utils/searchText';
import { getWeekday, type DayIndex, type DayRange } from './day';
import { forEachEntryInRange, type MetricHistory } from './history';

/** One value of an entry, with the day on which it counts. */
export interface Sample {
  value: number;
  day: DayIndex;
  entry: Entry;
}

export interface SampleQuery {
  range: DayRange;
  /** Default: 1. Entries without this value are omitted. */
  valueField?: ValueField;
  /** min and max are inclusive. An empty noteContains or weekdays matches every entry. */
  filters?: ChartFilters;
}

/** Visits the matching samples in timestamp order, without allocating them. */
export function forEachSample(
  history: MetricHistory,
  { range, valueField, filters = {} }: SampleQuery,
  visitSample: (value: number, day: DayIndex, entry: Entry) => void,
): void {
  const measurement = getMeasurement(history.metric, valueField);
  const { min = -Infinity, max = Infinity, noteContains = '', weekdays = [] } = filters;
  const noteQuery = normalizeSearchText(noteContains);
  const hasNoteFilter = noteQuery !== '';
  const hasWeekdayFilter = weekdays.length > 0;

  forEachEntryInRange(history, range, (entry, day) => {
    const value = getEntryValue(entry, measurement);
    if (value === undefined || value < min || value > max) {
      return;
    }
    if (hasWeekdayFilter && !weekdays.includes(getWeekday(day))) {
      return;
    }
    if (hasNoteFilter && !(entry.note && normalizeSearchText(entry.note).includes(noteQuery))) {
      return;
    }
    visitSample(value, day, entry);
  });
}

/** Applies the range, value field and filter stages of the series pipeline. */
export function filterSamples(history: MetricHistory, query: SampleQuery): Sample[] {
  const samples: Sample[] = [];
  forEachSample(history, query, (value, day, entry) => samples.push({ value, day, entry }));
  return samples;
}
