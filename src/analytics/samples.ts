import type { ChartFilters } from '../models/chartConfig';
import type { Entry } from '../models/entry';
import { getEntryValue, getMeasurement, type ValueField } from '../models/measurement';
import { normalizeSearchText } from '../utils/searchText';
import { getWeekday, type DayIndex, type DayRange } from './day';
import { forEachDaySlice, type MetricHistory } from './history';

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

type SampleFilter = (value: number, day: DayIndex, entry: Entry) => boolean;

/** Returns undefined when filters is empty. */
export function createSampleFilter(filters: ChartFilters = {}): SampleFilter | undefined {
  if (Object.keys(filters).length === 0) {
    return undefined;
  }
  const { min = -Infinity, max = Infinity, noteContains = '', weekdays = [] } = filters;
  const noteQuery = normalizeSearchText(noteContains);
  return (value, day, { note }) =>
    value >= min &&
    value <= max &&
    (weekdays.length === 0 || weekdays.includes(getWeekday(day))) &&
    (noteQuery === '' || (note !== undefined && normalizeSearchText(note).includes(noteQuery)));
}

/** Applies the range, value field and filter stages of the series pipeline, in timestamp order. */
export function forEachSample(
  history: MetricHistory,
  query: SampleQuery,
  visitSample: (value: number, day: DayIndex, entry: Entry) => void,
): void {
  const { metric, entries } = history;
  const measurement = getMeasurement(metric, query.valueField);
  const matchesFilters = createSampleFilter(query.filters);
  forEachDaySlice(history, query.range, (day, startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const entry = entries[index];
      const value = getEntryValue(entry, measurement);
      if (value !== undefined && (!matchesFilters || matchesFilters(value, day, entry))) {
        visitSample(value, day, entry);
      }
    }
  });
}

export function filterSamples(history: MetricHistory, query: SampleQuery): Sample[] {
  const samples: Sample[] = [];
  forEachSample(history, query, (value, day, entry) => samples.push({ value, day, entry }));
  return samples;
}
