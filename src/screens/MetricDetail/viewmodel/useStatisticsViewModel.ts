import { useMemo, useState } from 'react';
import { getEntryOverview, type MetricHistory } from '../../../analytics/history';
import { computeStatistics } from '../../../analytics/statistics';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import type { DateRange } from '../../../models/dateRange';
import { getMeasurement, type ValueField } from '../../../models/measurement';
import { useAppSelector } from '../../../store/hooks';
import { selectNow } from '../../../store/slices/deviceSlice';
import { selectSettings } from '../../../store/slices/settingsSlice';
import { MS_PER_SECOND } from '../../../utils/time';
import { listMainItems, listValueItems, type StatisticItem } from '../services/statisticItems';

export function useStatisticsViewModel(history: MetricHistory) {
  const formatter = useFormatter();
  const now = useAppSelector(selectNow);
  const { defaultRange } = useAppSelector(selectSettings);
  const [range, setRange] = useState<DateRange>(defaultRange);

  const { source, value2Source } = useMemo(() => {
    const buildSource = (field: ValueField) => ({
      statistics: computeStatistics(history, range, field),
      measurement: getMeasurement(history.metric, field),
      formatter,
    });
    return { source: buildSource(1), value2Source: history.metric.value2Kind && buildSource(2) };
  }, [history, range, formatter]);

  const { lastEntry } = getEntryOverview(history);
  const secondsSinceLast =
    lastEntry && Math.max(0, now - Date.parse(lastEntry.timestamp)) / MS_PER_SECOND;
  const { firstDay, lastDay } = source.statistics.range;

  return {
    range,
    setRange,
    daySpanText: formatter.formatDaySpan(firstDay, lastDay),
    entryCountText: formatter.formatEntryCount(source.statistics.entryCount),
    mainItems: listMainItems(source, secondsSinceLast),
    value2Items: value2Source && listValueItems(value2Source),
    explanationSheet: useSheet<StatisticItem>(),
  };
}
