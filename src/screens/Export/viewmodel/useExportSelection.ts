import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { useCallback, useMemo, useState } from 'react';
import { useCalendar } from '../../../hooks/useCalendar';
import type { DateRange } from '../../../models/dateRange';
import { countRows, getSheetContent } from '../../../repositories/export/sheetContent';
import { useAppSelector } from '../../../store/hooks';
import { selectEntriesByMetricId } from '../../../store/selectors/entrySelectors';
import { selectMetrics } from '../../../store/selectors/metricSelectors';

export function useExportSelection() {
  const metrics = useAppSelector(selectMetrics);
  const entriesByMetricId = useAppSelector(selectEntriesByMetricId);
  const calendar = useCalendar();
  const [range, setRange] = useState<DateRange>('all');
  const [excludedMetricIds, setExcludedMetricIds] = useState<string[]>([]);

  const sheets = useMemo(
    () =>
      sortBy(metrics, 'archived').map(metric =>
        getSheetContent({ metric, entries: entriesByMetricId[metric.id], calendar }, range),
      ),
    [metrics, entriesByMetricId, calendar, range],
  );
  const selectedSheets = sheets.filter(({ metric }) => !excludedMetricIds.includes(metric.id));

  const toggleMetric = useCallback(
    (metricId: string) => setExcludedMetricIds(metricIds => xor(metricIds, [metricId])),
    [],
  );

  function toggleAllMetrics() {
    setExcludedMetricIds(excludedMetricIds.length === 0 ? metrics.map(metric => metric.id) : []);
  }

  return {
    range,
    setRange,
    sheets,
    selectedSheets,
    rowCount: countRows(selectedSheets),
    toggleMetric,
    toggleAllMetrics,
  };
}
