import type { DayIndex } from '../../../analytics/day';
import type { MetricHistory } from '../../../analytics/history';
import type { Entry } from '../../../models/entry';
import { useAppRoute } from '../../../navigation/hooks';
import { useAppSelector } from '../../../store/hooks';
import { selectMetricHistory } from '../../../store/selectors/analyticsSelectors';
import { selectEntry } from '../../../store/selectors/entrySelectors';
import { selectTimerStart } from '../../../store/slices/timersSlice';

export interface EntrySource {
  history: MetricHistory;
  /** Undefined for a new entry. */
  entry?: Entry;
  /** The day of a new entry. Default: today. */
  day?: DayIndex;
  timerStart?: string;
}

/** Reads the records that the route names. Returns undefined when one of them has been deleted. */
export function useEntrySource(): EntrySource | undefined {
  const { metricId, entryId, day } = useAppRoute<'EntryEditor'>().params;
  const history = useAppSelector(state => selectMetricHistory(state, metricId));
  const timerStart = useAppSelector(state => selectTimerStart(state, metricId));
  const entry = useAppSelector(state =>
    entryId ? selectEntry(state, metricId, entryId) : undefined,
  );
  if (!history || (entryId && !entry)) {
    return undefined;
  }
  return { history, entry, day, timerStart };
}
