import { pairs } from 'd3-array';
import uniqBy from 'lodash/uniqBy';
import { estimateTextWidth, type Viewport } from './viewport';

/** A label centred on x. */
export interface XTick {
  x: number;
  text: string;
}

export const MAX_X_TICK_COUNT = 7;

/** Minimum space between labels. Labels that name every category can be closer. */
export const LABEL_GAPS = { dense: 2, regular: 12 };

/** Omits the ticks that the viewport would clip. Returns undefined when labels overlap or repeat. */
export function fitTicks(
  ticks: XTick[],
  { width, fontSize }: Viewport,
  minGap = LABEL_GAPS.regular,
): XTick[] | undefined {
  const boxes = ticks
    .map(tick => {
      const halfWidth = estimateTextWidth(tick.text, fontSize) / 2;
      return { tick, left: tick.x - halfWidth, right: tick.x + halfWidth };
    })
    .filter(box => box.left >= 0 && box.right <= width);
  const hasOverlap = pairs(boxes).some(([first, second]) => second.left - first.right < minGap);
  const hasDuplicate = uniqBy(boxes, box => box.tick.text).length < boxes.length;
  return hasOverlap || hasDuplicate ? undefined : boxes.map(box => box.tick);
}

/** Returns the ticks of the first candidate that fits, or no ticks. */
export function findFittingTicks<Candidate>(
  candidates: Candidate[],
  buildTicks: (candidate: Candidate) => XTick[] | undefined,
): XTick[] {
  for (const candidate of candidates) {
    const ticks = buildTicks(candidate);
    if (ticks && ticks.length > 0) {
      return ticks;
    }
  }
  return [];
}
