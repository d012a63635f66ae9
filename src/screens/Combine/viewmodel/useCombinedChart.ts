import { useMemo } from 'react';
import { computeCombinedChart } from '../../../analytics/combined/combinedChart';
import type { MetricHistory } from '../../../analytics/history';
import type { ChartContext } from '../../../components/charts/text/chartContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTheme } from '../../../hooks/useTheme';
import { getMeasurement } from '../../../models/measurement';
import { toChartOptions, type Combination } from '../services/combination';
import { formatCardTitle } from '../services/combinationText';

export function useCombinedChart(combination: Combination, histories: MetricHistory[]) {
  const formatter = useFormatter();
  const { accent } = useTheme().colors;
  return useMemo(() => {
    const [{ metric, calendar }] = histories;
    const metrics = histories.map(history => history.metric);
    // A sum or difference is drawn as the first metric, in a colour that is not that metric's own.
    const context: ChartContext = {
      metric: { ...metric, colour: accent },
      options: { ...toChartOptions(combination), aggregate: getMeasurement(metric).aggregate },
      calendar,
      formatter,
    };
    return {
      card: { title: formatCardTitle(combination, metrics, formatter) },
      data: computeCombinedChart(histories, combination),
      context,
      metrics,
    };
  }, [combination, histories, formatter, accent]);
}
