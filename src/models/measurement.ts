import type { Entry } from './entry';
import type { Aggregate, Metric, MetricKind } from './metric';

export type ValueField = 1 | 2;

/** Describes one of the two values that a metric's entries hold. */
export interface Measurement {
  field: ValueField;
  kind: MetricKind;
  unit?: string;
  aggregate: Aggregate;
}

export type MeasurementFields = Pick<
  Metric,
  'kind' | 'unit' | 'aggregate' | 'value2Kind' | 'value2Unit'
>;

export function hasSelectableAggregate(kind: MetricKind): boolean {
  return kind === 'number' || kind === 'duration';
}

function resolveAggregate(kind: MetricKind, selectedAggregate: Aggregate = 'sum'): Aggregate {
  if (hasSelectableAggregate(kind)) {
    return selectedAggregate;
  }
  return kind === 'rating' ? 'avg' : 'sum';
}

/** Returns measurement 1 when field is 2 and the metric has no value2Kind. */
export function getMeasurement(metric: MeasurementFields, field: ValueField = 1): Measurement {
  if (field === 2 && metric.value2Kind) {
    const aggregate = resolveAggregate(metric.value2Kind, metric.aggregate);
    return { field, kind: metric.value2Kind, unit: metric.value2Unit, aggregate };
  }
  const aggregate = resolveAggregate(metric.kind, metric.aggregate);
  return { field: 1, kind: metric.kind, unit: metric.unit, aggregate };
}

/** An event counts as 1. As value2, an event is stored as 1 when it occurred and is absent otherwise. */
export function getEntryValue(entry: Entry, measurement: Measurement): number | undefined {
  if (measurement.field === 2) {
    return entry.value2;
  }
  return measurement.kind === 'event' ? 1 : entry.value1;
}

/** True when a total of kind is a number of occurrences. */
export function isCountKind(kind: MetricKind): boolean {
  return kind === 'boolean' || kind === 'event';
}
