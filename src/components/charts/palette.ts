import type { PieData } from '../../analytics/charts/pie';
import { METRIC_COLOURS } from '../../models/metric';
import { applyOpacity } from '../../theme';

/** Marks a comparison series and "Other". It is visible on the light and the dark surface. */
export const NEUTRAL_COLOR = '#8b98ae';

export const PARTIAL_BAR_OPACITY = 0.45;

/** Heatmap shades 1 to 5. */
export const SHADE_OPACITIES = [0.26, 0.44, 0.62, 0.8, 1];

const { red, orange, amber, lime, green, teal, blue, indigo, violet, pink } = METRIC_COLOURS;
/** Colours that are hard to distinguish share a group. */
const HUE_GROUPS: string[][] = [
  [red, pink],
  [orange],
  [amber],
  [lime],
  [teal, green],
  [blue],
  [indigo, violet],
];
/** Coprime with the number of groups, so that none repeats. */
const HUE_STRIDE = 2;

/** The first slice has the metric's colour, and each other slice has a different hue. */
function getHueColor(metricColor: string, index: number): string {
  const metricGroupIndex = HUE_GROUPS.findIndex(group => group.includes(metricColor));
  const groupIndex = (metricGroupIndex + index * HUE_STRIDE) % HUE_GROUPS.length;
  return index === 0 ? metricColor : HUE_GROUPS[groupIndex][0];
}

/** Fades from the metric's colour at index 0 to the lightest shade at the last of sliceCount. */
function getShadeColor(metricColor: string, index: number, sliceCount: number): string {
  const opacityStep = (1 - SHADE_OPACITIES[0]) / Math.max(sliceCount - 1, 1);
  return applyOpacity(metricColor, 1 - index * opacityStep);
}

/** A few value bins get shades, which show their order. Groups, and many bins, get distinct hues. */
export function listSliceColors({ slices, binQuantity }: PieData, metricColor: string): string[] {
  return slices.map((slice, index) => {
    const isFalse = binQuantity.type === 'boolean' && slice.type === 'bin' && slice.bin.min === 0;
    if (slice.type === 'other' || isFalse) {
      return NEUTRAL_COLOR;
    }
    return slice.type === 'bin' && slices.length <= SHADE_OPACITIES.length
      ? getShadeColor(metricColor, index, slices.length)
      : getHueColor(metricColor, index);
  });
}
