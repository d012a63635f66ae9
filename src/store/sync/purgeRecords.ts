import { freeze } from '@reduxjs/toolkit';
import pickBy from 'lodash/pickBy';
import { isLive, type LocalRecords } from '../../models/localRecords';

// An unchanged list keeps its identity, so selectors and storage skip it.
function filterList<T>(list: T[], isKept: (record: T) => boolean): T[] {
  return list.every(isKept) ? list : freeze(list.filter(isKept));
}

/** Removes the live entries and charts of deleted metrics. */
export function purgeHiddenRecords(records: LocalRecords): LocalRecords {
  const liveMetricIds = new Set(records.metrics.filter(isLive).map(metric => metric.id));
  return {
    ...records,
    chartConfigs: filterList(
      records.chartConfigs,
      chart => chart.deleted || !chart.metricId || liveMetricIds.has(chart.metricId),
    ),
    entriesByMetricId: pickBy(records.entriesByMetricId, (_entries, metricId) =>
      liveMetricIds.has(metricId),
    ),
  };
}

export function purgeTombstones(records: LocalRecords): LocalRecords {
  return {
    ...records,
    metrics: filterList(records.metrics, isLive),
    chartConfigs: filterList(records.chartConfigs, isLive),
    entryTombstones: [],
  };
}
