import { useMemo } from 'react';
import type { DayIndex } from '../analytics/day';
import type { Entry } from '../models/entry';
import { useAppNavigation } from '../navigation/hooks';

/** Opens Entry Editor. The returned functions have stable identities. */
export function useEntryNavigation() {
  const navigation = useAppNavigation();
  return useMemo(
    () => ({
      addEntry: (metricId: string, day?: DayIndex) =>
        navigation.navigate('EntryEditor', { metricId, day }),
      editEntry: ({ id, metricId }: Entry) =>
        navigation.navigate('EntryEditor', { metricId, entryId: id }),
    }),
    [navigation],
  );
}
