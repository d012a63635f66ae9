import type { Period } from '../../models/metric';
import type { Calendar } from '../calendar';
import type { DayIndex, DayRange } from '../day';
import type { ScatterPoint, Trend } from '../regression';
import type { Quantity } from './quantity';

/** The largest plotted magnitude. It keeps spans, totals and rounded ticks finite. */
export const MAX_MAGNITUDE = 1e300;

export interface Extent {
  min: number;
  max: number;
}

/** Covers [start, end) on the x-axis and is drawn at the centre of that interval. */
export interface PlotPoint {
  start: number;
  end: number;
  value: number;
  isPartial?: boolean;
  /** A bar of value 0 is drawn as a thin line when this is positive. */
  entryCount?: number;
}

export interface PlotLayer<Point extends PlotPoint = PlotPoint> {
  /** Sorted by start. */
  points: Point[];
  /** A 'guide' is a line without dots that cannot be selected. */
  mark: 'line' | 'bar' | 'guide';
  /** Index into SeriesPlotModel.scales. */
  scaleIndex: number;
  /** Draws the layer downwards, below the other layers. */
  isMirrored?: boolean;
}

/** x is a fractional DayIndex. period is undefined when the points are entries. */
export interface TimeAxis {
  type: 'time';
  calendar: Calendar;
  range: DayRange;
  period?: Period;
  /** The axis omits most of the days of range before it. Default: range.firstDay. */
  trackingStartDay?: DayIndex;
}

/** x is a value of quantity. */
export interface ValueAxis extends Extent {
  type: 'value';
  quantity: Quantity;
}

/** Category number n covers [n, n + 1). */
export type CategoryAxis =
  | { type: 'category'; labels: string[] }
  | { type: 'discreteValue'; values: number[]; quantity: Quantity }
  | { type: 'hourOfDay' }
  | { type: 'weekday'; weekStart: number };

export type XAxis = TimeAxis | ValueAxis | CategoryAxis;

/** The size-independent input of every line and bar plot. */
export interface SeriesPlotModel<Point extends PlotPoint = PlotPoint> {
  xAxis: XAxis;
  /** One scale has its axis on the right; two have the left and right axes; more have none. */
  scales: Quantity[];
  layers: PlotLayer<Point>[];
  /** Drawn on the first layer's scale. */
  goalValue?: number;
}

export interface ScatterPlotModel<Point extends ScatterPoint = ScatterPoint> {
  points: Point[];
  trend?: Trend;
  xQuantity: Quantity;
  yQuantity: Quantity;
}

export function getPointCenter({ start, end }: PlotPoint): number {
  return (start + end) / 2;
}

/** A plain loop, because d3's extent uses an iterator, which is slow on Hermes. Empty: 0 to 0. */
export function computeExtent(values: readonly number[]): Extent {
  let min = values[0] ?? 0;
  let max = min;
  for (let index = 1; index < values.length; index++) {
    const value = values[index];
    min = value < min ? value : min;
    max = value > max ? value : max;
  }
  return { min, max };
}
