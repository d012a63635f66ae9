import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import { isLive, type LocalRecords, type RecordChanges } from '../../models/localRecords';
import { forEachBatch } from '../../utils/forEachBatch';
import { applyChanges } from '../applyChanges';
import { purgeHiddenRecords, purgeTombstones } from './purgeRecords';

const ENTRIES_PER_MERGE_STEP = 2000;
const ENTRIES_PER_ORDERING_STEP = 10000;

type EntryChanges = RecordChanges['entries'];

interface AppliedResponse {
  records: LocalRecords;
  /** The number of records that the response added, changed or deleted. */
  receivedCount: number;
  removedMetricNames: string[];
}

/** Drops each change that equals the local record or deletes a record that is not live. */
function omitRedundantChanges<T extends { id: string; deleted?: boolean }>(
  changes: T[],
  localRecords: T[],
): T[] {
  const changesById = new Map(changes.map(change => [change.id, change]));
  const liveIds = new Set<string>();
  localRecords.forEach(record => {
    if (changesById.has(record.id) && !record.deleted) {
      liveIds.add(record.id);
      if (isEqual(record, changesById.get(record.id))) {
        changesById.delete(record.id);
      }
    }
  });
  return [...changesById.values()].filter(change => !change.deleted || liveIds.has(change.id));
}

function omitRedundantEntries(changes: EntryChanges, records: LocalRecords): EntryChanges {
  return Object.entries(groupBy(changes, 'metricId')).flatMap(([metricId, metricChanges]) =>
    omitRedundantChanges(metricChanges, records.entriesByMetricId[metricId] ?? []),
  );
}

// A step scans the list of each metric that it touches, so one metric's entries must be adjacent.
async function orderByMetric(changes: EntryChanges): Promise<EntryChanges> {
  const changesByMetricId: Record<string, EntryChanges> = {};
  await forEachBatch(changes, ENTRIES_PER_ORDERING_STEP, batch =>
    batch.forEach(change => {
      changesByMetricId[change.metricId] ??= [];
      changesByMetricId[change.metricId].push(change);
    }),
  );
  return Object.values(changesByMetricId).flat();
}

/**
 * Adopts the server's records and purges what the server has acknowledged. `localRecords` must be the
 * records from which the request was built.
 */
export async function applySyncResponse(
  localRecords: LocalRecords,
  response: RecordChanges,
): Promise<AppliedResponse> {
  const metrics = omitRedundantChanges(response.metrics, localRecords.metrics);
  const chartConfigs = omitRedundantChanges(response.chartConfigs, localRecords.chartConfigs);
  let records = applyChanges(localRecords, { metrics, chartConfigs });
  let receivedCount = metrics.length + chartConfigs.length;

  const entryChanges = await orderByMetric(response.entries);
  await forEachBatch(entryChanges, ENTRIES_PER_MERGE_STEP, batch => {
    const entries = omitRedundantEntries(batch, localRecords);
    records = applyChanges(records, { entries });
    receivedCount += entries.length;
  });

  const removedMetricNames = localRecords.metrics
    .filter(isLive)
    .filter(metric => metrics.some(change => change.id === metric.id && change.deleted))
    .map(metric => metric.name);
  return {
    records: purgeTombstones(purgeHiddenRecords(records)),
    receivedCount,
    removedMetricNames,
  };
}
