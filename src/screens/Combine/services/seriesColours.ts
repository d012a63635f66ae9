import difference from 'lodash/difference';
import { METRIC_COLOURS, type Metric } from '../../../models/metric';

const { amber, green, indigo, lime, orange, pink, red, teal, violet } = METRIC_COLOURS;

/** Maps a colour to the one from which it is hard to distinguish as a thin line. */
const BASE_COLOURS: Partial<Record<string, string>> = {
  [orange]: amber,
  [teal]: green,
  [lime]: green,
  [red]: pink,
  [violet]: indigo,
};

/** Returns each metric's colour, or a distinct one when an earlier metric has a similar colour. */
export function assignSeriesColours(metrics: Metric[]): string[] {
  const baseColours = metrics.map(({ colour }) => BASE_COLOURS[colour] ?? colour);
  const unusedColours = difference([amber, green, pink, indigo], baseColours);
  return metrics.map(({ colour }, index) => {
    const isFirstUse = baseColours.indexOf(baseColours[index]) === index;
    return isFirstUse ? colour : unusedColours.shift() ?? colour;
  });
}
