import { METRIC_COLOURS } from '../../models/metric';

/** Marks a comparison series and "Other". It is visible on the light and the dark surface. */
export const NEUTRAL_COLOR = '#8b98ae';

export const PARTIAL_BAR_OPACITY = 0.45;

/** Heatmap shades 1 to 5. */
export const SHADE_OPACITIES = [0.26, 0.44, 0.62, 0.8, 1];

const { red, orange, amber, lime, green, teal, blue, indigo, violet, pink } = METRIC_COLOURS;
const COLORS_BY_HUE: string[] = [red, orange, amber, lime, green, teal, blue, indigo, violet, pink];
/** Coprime with the number of colours, so that none repeats. */
const HUE_STRIDE = 3;

/** The first slice has the metric's colour, and adjacent slices differ in hue. */
export function getSliceColor(metricColor: string, index: number): string {
  const hueIndex = COLORS_BY_HUE.indexOf(metricColor) + index * HUE_STRIDE;
  return index === 0 ? metricColor : COLORS_BY_HUE[hueIndex % COLORS_BY_HUE.length];
}
