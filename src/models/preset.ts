import type { MetricIconName } from './icons';
import type { MeasurementFields } from './measurement';
import type { Category, GoalFields, Metric } from './metric';

/** Initial fields of a new metric. Its text becomes the user's own data, so it bypasses i18n. */
export interface Preset
  extends MeasurementFields,
    GoalFields,
    Pick<Metric, 'name' | 'colour' | 'value2Name' | 'dayAttribution'> {
  /** Stored as Metric.presetId. */
  id: string;
  category: Category;
  icon: MetricIconName;
}
