import { getMetricIcon } from '../models/icons';
import type { Metric } from '../models/metric';
import { IconBadge } from './IconBadge';

interface MetricBadgeProps {
  metric: Pick<Metric, 'kind' | 'icon' | 'colour'>;
  size?: number;
}

export function MetricBadge({ metric, size }: MetricBadgeProps) {
  return <IconBadge icon={getMetricIcon(metric)} tint={metric.colour} size={size} />;
}
