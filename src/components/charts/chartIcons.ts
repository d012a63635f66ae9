import type { ChartType } from '../../models/chartConfig';
import type { IconName } from '../../models/icons';

export const CHART_ICONS: Record<ChartType, IconName> = {
  line: 'chart-line',
  bar: 'chart-bar',
  histogram: 'chart-histogram',
  pie: 'chart-donut',
  heatmap: 'calendar-month-outline',
  paramValue: 'chart-scatter-plot',
  hours: 'clock-outline',
  days: 'calendar-week-outline',
  hourFrequency: 'clock-check-outline',
  dayFrequency: 'calendar-check-outline',
};
