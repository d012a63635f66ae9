import sumBy from 'lodash/sumBy';
import type { DayIndex } from '../../day';
import type { Quantity } from '../quantity';

export type AxisDayFormat =
  | 'narrowWeekday'
  | 'shortWeekday'
  | 'dayMonth'
  | 'month'
  | 'monthYear'
  | 'year';

/** Layout receives its label text through this interface, so it does not depend on Intl. */
export interface AxisFormatter {
  /** Returns one label for each value. Distinct values have distinct labels. */
  formatValueLabels(values: number[], quantity: Quantity): string[];
  formatDay(day: DayIndex, format: AxisDayFormat): string;
  formatHour(hour: number): string;
  formatWeekday(weekday: number, width: 'short'): string;
}

/** The drawing surface, in points. */
export interface Viewport {
  width: number;
  height: number;
  fontSize: number;
  formatter: AxisFormatter;
}

/** Maps a value of an axis to a coordinate. */
export type Scale = (value: number) => number;

export interface Position {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** y is the vertical centre of the text. */
export interface Label extends Position {
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

/** Advance widths of Inter in em, rounded up for each class of characters. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\s.,:'’ijlI]/, 0.29],
  [/[1frt-]/, 0.46],
  [/[mwMW%]/, 0.96],
  [/[a-zJ]/, 0.6],
  [/\d/, 0.64],
  [/[A-Z]/, 0.73],
];
const DEFAULT_CHARACTER_WIDTH = 1;

function getCharacterWidth(character: string): number {
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

/** SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return sumBy(text.split(''), getCharacterWidth) * fontSize;
}

export function estimateMaxTextWidth(texts: string[], fontSize: number): number {
  return Math.max(0, ...texts.map(text => estimateTextWidth(text, fontSize)));
}
