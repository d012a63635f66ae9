import { scaleLinear } from 'd3-scale';
import type { Extent, XAxis } from '../plotModel';
import { buildHorizontalLinesPath, buildLinePath } from './paths';
import type { ValueTicks } from './valueTicks';
import {
  estimateMaxTextWidth,
  type Bounds,
  type Label,
  type Scale,
  type Viewport,
} from './viewport';
import { computeXTicks, getXDomain } from './xAxis';

/** Space on both sides of the viewport that only labels and dots at the plot's edge use. */
export const PLOT_MARGIN = 12;
const Y_LABEL_GAP = 8;
const X_LABEL_GAP = 8;
const TICK_MARK_LENGTH = 4;

export interface YAxis extends ValueTicks {
  /** One for each of values, or none for an unlabelled axis. */
  labels: string[];
  side: 'left' | 'right';
  /** The positions of min and max as fractions of the plot's height, from its top. */
  span: [number, number];
}

/** The axes of a plot, and the scales that map values into its area. */
export interface Frame {
  area: Bounds;
  xLabels: Label[];
  yLabels: Label[];
  gridPath: string;
  /** The zero lines, and a tick mark above each label of a continuous x-axis. */
  baselinePath: string;
  scaleX: Scale;
  /** One for each y-axis. */
  yScales: Scale[];
}

function createScale({ min, max }: Extent, outputRange: number[]): Scale {
  return scaleLinear([min, max], outputRange).clamp(true).unknown(outputRange[0]);
}

function computeArea(yAxes: YAxis[], { width, height, fontSize }: Viewport): Bounds {
  function getGutterWidth(side: YAxis['side']): number {
    const labels = yAxes.filter(axis => axis.side === side).flatMap(axis => axis.labels);
    return labels.length > 0 ? Math.ceil(estimateMaxTextWidth(labels, fontSize)) + Y_LABEL_GAP : 0;
  }
  return {
    left: PLOT_MARGIN + getGutterWidth('left'),
    right: width - PLOT_MARGIN - getGutterWidth('right'),
    top: Math.ceil(fontSize * 0.75),
    bottom: Math.floor(height - X_LABEL_GAP - fontSize * 1.25),
  };
}

function listYLabels({ labels, values, side }: YAxis, scaleY: Scale, width: number): Label[] {
  return labels.map((text, index) => ({
    text,
    x: side === 'left' ? PLOT_MARGIN : width - PLOT_MARGIN,
    y: scaleY(values[index]),
    anchor: side === 'left' ? 'start' : 'end',
  }));
}

function buildTickMarksPath(xLabels: Label[], { bottom }: Bounds): string {
  const ys = [bottom, bottom + TICK_MARK_LENGTH];
  return xLabels.map(({ x }) => buildLinePath(ys.map(y => ({ x, y })))).join('');
}

export function computeFrame(xAxis: XAxis, yAxes: YAxis[], viewport: Viewport): Frame {
  const area = computeArea(yAxes, viewport);
  const scaleX = createScale(getXDomain(xAxis), [area.left, area.right]);
  const toY = (fraction: number) => area.top + fraction * (area.bottom - area.top);
  const yScales = yAxes.map(axis => createScale(axis, axis.span.map(toY)));

  const xLabelY = area.bottom + X_LABEL_GAP + viewport.fontSize / 2;
  const xLabels = computeXTicks(xAxis, scaleX, viewport).map(
    (tick): Label => ({ ...tick, y: xLabelY, anchor: 'middle' }),
  );
  const yLabels = yAxes.flatMap((axis, index) => listYLabels(axis, yScales[index], viewport.width));

  // Grid lines follow the right axis alone, because two sets would interleave.
  const gridYs = yLabels.filter(label => label.anchor === 'end').map(label => label.y);
  const zeroYs = yAxes.flatMap(({ min, max }, index) =>
    min <= 0 && max >= 0 ? yScales[index](0) : [],
  );
  const isContinuous = xAxis.type === 'time' || xAxis.type === 'value';
  return {
    area,
    xLabels,
    yLabels,
    gridPath: buildHorizontalLinesPath([area.top, ...gridYs, area.bottom], area),
    baselinePath:
      buildHorizontalLinesPath(zeroYs, area) +
      buildTickMarksPath(isContinuous ? xLabels : [], area),
    scaleX,
    yScales,
  };
}
