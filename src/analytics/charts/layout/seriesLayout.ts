import minBy from 'lodash/minBy';
import type { PlotPoint, SeriesPlotModel } from '../plotModel';
import { decimateSeries } from './decimate';
import { computeFrame, type Frame } from './frame';
import { computeBarLayout, computeLineLayout, type LayerLayout, type Mark } from './marks';
import { buildHorizontalLinesPath } from './paths';
import type { Viewport } from './viewport';
import { getXDomain } from './xAxis';
import { assignYAxes } from './yAxes';

/** Width of a decimation column in points. A year of days is drawn whole on the narrowest phone. */
const COLUMN_WIDTH = 1.5;
const BAR_FILL_RATIOS = { separate: 0.7, adjacent: 0.92 };

export interface SeriesLayout<Point> {
  frame: Frame;
  layers: LayerLayout<Point>[];
  selectableMarks: Mark<Point>[];
  goalPath: string;
}

export function computeSeriesLayout<Point extends PlotPoint>(
  model: SeriesPlotModel<Point>,
  viewport: Viewport,
): SeriesLayout<Point> {
  const { xAxis, goalValue } = model;
  const columnCount = Math.ceil(viewport.width / COLUMN_WIDTH);
  const layers = model.layers.map(layer => ({
    ...layer,
    points: decimateSeries(layer.points, getXDomain(xAxis), columnCount),
  }));
  const { axes, axisIndexes } = assignYAxes({ ...model, layers }, viewport.formatter);
  const frame = computeFrame(xAxis, axes, viewport);
  const { area, scaleX, yScales } = frame;

  const layerLayouts = layers.map((layer, index) => {
    const scales = { area, scaleX, scaleY: yScales[axisIndexes[index]] };
    if (layer.mark !== 'bar') {
      const style = { hasDots: layer.mark === 'line', hasArea: layers.length === 1 };
      return computeLineLayout(layer.points, scales, style);
    }
    const siblings = layers.filter(
      ({ mark, isMirrored }) => mark === 'bar' && isMirrored === layer.isMirrored,
    );
    return computeBarLayout(layer.points, scales, {
      index: siblings.indexOf(layer),
      count: siblings.length,
      isDecimated: layer.points !== model.layers[index].points,
      isMirrored: Boolean(layer.isMirrored),
      fillRatio: xAxis.type === 'value' ? BAR_FILL_RATIOS.adjacent : BAR_FILL_RATIOS.separate,
    });
  });

  const goalYs = goalValue === undefined ? [] : [yScales[axisIndexes[0]](goalValue)];
  return {
    frame,
    layers: layerLayouts,
    selectableMarks: layerLayouts.flatMap(({ marks }, index) =>
      layers[index].mark === 'guide' ? [] : marks,
    ),
    goalPath: buildHorizontalLinesPath(goalYs, area),
  };
}

export function findNearestSeriesPoint<Point>(
  layout: SeriesLayout<Point>,
  x: number,
): Point | undefined {
  return minBy(layout.selectableMarks, mark => Math.abs(mark.x - x))?.point;
}

/** Returns the layer's mark for point, or for its own point of the same period. */
export function findLayerMark<Point extends PlotPoint>(
  { marks }: LayerLayout<Point>,
  point: Point,
): Mark<Point> | undefined {
  return (
    marks.find(mark => mark.point === point) ?? marks.find(mark => mark.point.start === point.start)
  );
}
