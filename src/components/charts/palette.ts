import { METRIC_COLOURS } from '../../models/metric';

/** Marks a comparison series and "Other". It is visible on the light and the dark surface. */
export const NEUTRAL_COLOR = '#8b98ae';

export const PARTIAL_BAR_OPACITY = 0.45;

/** Heatmap shades 1 to 5. */
export const SHADE_OPACITIES = [0.26, 0.44, 0.62, 0.8, 1];

const { indigo, amber, teal, red, blue, lime, pink, orange } = METRIC_COLOURS;

/** Neighbours differ in hue. */
const SLICE_COLORS = [indigo, amber, teal, red, blue, orange, lime, pink];

/** The first slice has the metric's colour, and no two named slices have the same one. */
export function getSliceColor(metricColor: string, index: number): string {
  return [metricColor, ...SLICE_COLORS.filter(color => color !== metricColor)][index];
}
