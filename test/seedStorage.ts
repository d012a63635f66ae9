import type { KeyValueStorage } from '../src/device/DeviceServices';
import { groupEntriesByMetric } from '../src/models/entryList';
import type { RecordSet } from '../src/models/recordSet';
import { DEFAULT_SETTINGS, type Settings } from '../src/models/settings';
import { PagedStorage } from '../src/repositories/storage/PagedStorage';

/** Writes records and settings to an empty storage in the stored format. */
export function seedStorage(
  storage: KeyValueStorage,
  { metrics = [], entries = [], chartConfigs = [] }: Partial<RecordSet>,
  settings: Partial<Settings> = {},
): Promise<void> {
  const entriesByMetricId = groupEntriesByMetric(entries);
  const state = {
    records: { metrics, chartConfigs, entriesByMetricId, entryTombstones: [] },
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
  return new PagedStorage(storage).writeState(state);
}
