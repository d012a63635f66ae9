import { useEffect, useState } from 'react';
import {
  searchCorrelations,
  type CorrelationReport,
} from '../../../analytics/correlations/searchCorrelations';
import { useCalendar } from '../../../hooks/useCalendar';
import { useFocusedHistories } from '../../../hooks/useFocusedHistories';
import type { Metric } from '../../../models/metric';
import { scheduleSteps } from '../../../utils/steps';

/** Returns undefined during the first search, and the previous report during a later one. */
export function useCorrelationReport(metrics: Metric[]): CorrelationReport | undefined {
  const calendar = useCalendar();
  const histories = useFocusedHistories(metrics.map(metric => metric.id));
  const [report, setReport] = useState<CorrelationReport>();

  useEffect(
    () => scheduleSteps(searchCorrelations(histories, calendar), setReport),
    [histories, calendar],
  );

  return report;
}
