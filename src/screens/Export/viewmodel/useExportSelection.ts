import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import { useCallback, useMemo, useState } from 'react';
import { useFocusedHistories } from '../../../hooks/useFocusedHistories';
import type { DateRange } from '../../../models/dateRange';
import { countRows, getSheetContent } from '../../../repositories/export/sheetContent';
import { useAppSelector } from '../../../store/hooks';
import { selectMetrics } from '../../../store/selectors/metricSelectors';

export function useExportSelection() {
  const metrics = useAppSelector(selectMetrics);
  const histories = useFocusedHistories(sortBy(metrics, 'archived').map(metric => metric.id));
  const [range, setRange] = useState<DateRange>('all');
  const [excludedMetricIds, setExcludedMetricIds] = useState<string[]>([]);

  const sheets = useMemo(
    () => histories.map(history => getSheetContent(history, range)),
    [histories, range],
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
