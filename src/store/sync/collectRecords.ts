import type { LocalRecords, RecordChanges } from '../../models/localRecords';

export function collectAllRecords(records: LocalRecords): RecordChanges {
  const { metrics, chartConfigs, entriesByMetricId } = records;
  const entryTombstones: RecordChanges['entries'] = records.entryTombstones;
  const entries = entryTombstones.concat(...Object.values(entriesByMetricId));
  return { metrics, entries, chartConfigs };
}

export function collectRecordsById(records: LocalRecords, ids: string[]): RecordChanges {
  const idSet = new Set(ids);
  const isListed = (record: { id: string }) => idSet.has(record.id);
  const { metrics, entries, chartConfigs } = collectAllRecords(records);
  return {
    metrics: metrics.filter(isListed),
    entries: entries.filter(isListed),
    chartConfigs: chartConfigs.filter(isListed),
  };
}

export function countRecords({ metrics, entries, chartConfigs }: RecordChanges): number {
  return metrics.length + entries.length + chartConfigs.length;
}
