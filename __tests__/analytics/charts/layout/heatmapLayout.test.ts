import sumBy from 'lodash/sumBy';
import { computeHeatmapLayout } from '../../../../src/analytics/charts/layout/heatmapLayout';
import {
  computeSectionShapes,
  findDayAt,
  getSectionRange,
} from '../../../../src/analytics/charts/layout/heatmapSection';
import { countDays, formatDateKey } from '../../../../src/analytics/day';
import type { DateRange } from '../../../../src/models/dateRange';
import { buildChart, buildViewport, listTexts, narrowChartData } from '../../../../test/chartData';

const viewport = buildViewport({ width: 254 });
const TEN_YEARS = { from: '2016-07-01', to: '2026-06-30' };

function buildHeatmap(range: DateRange, weekStart = 1) {
  const history = { entries: [{ value1: 1 }], settings: { weekStart } };
  const chart = buildChart({ type: 'heatmap', range }, history);
  const data = narrowChartData(chart.data, 'heatmap');
  const layout = computeHeatmapLayout(data.range, chart.context.calendar, viewport);
  const [newestSection] = layout.sections;

  function findDateAtCell(columnIndex: number, rowIndex: number) {
    const day = findDayAt(layout, newestSection, data.range, {
      x: (columnIndex + 0.5) * layout.columnWidth,
      y: layout.headerHeight + (rowIndex + 0.5) * layout.rowHeight,
    });
    return day === undefined ? undefined : formatDateKey(day);
  }

  const { columnLabels } = computeSectionShapes(data, layout, newestSection, viewport);
  const sectionRanges = layout.sections.map(section => getSectionRange(section, data.range));
  return { layout, columnLabels, sectionRanges, findDateAtCell };
}

describe('heatmap layout', () => {
  it('lays out 30 days as one row for each week', () => {
    const { layout, findDateAtCell } = buildHeatmap('30d');
    expect(listTexts(layout.rowLabels)).toEqual(['1 Jun', '8 Jun', '15 Jun', '22 Jun', '29 Jun']);
    expect(findDateAtCell(2, 1)).toBe('2026-06-10');
  });

  it('fits 90 days on the narrowest phone', () => {
    const { layout, columnLabels } = buildHeatmap('90d');
    expect(layout.isScrollable).toBe(false);
    expect(listTexts(columnLabels)).toEqual(['Apr', 'May', 'Jun']);
  });

  it.each([
    [1, 'MTWTFSS', '2026-04-06'],
    [0, 'SMTWTFS', '2026-04-05'],
  ])('starts each column on weekStart=%d', (weekStart, expectedLabels, expectedDate) => {
    const { layout, findDateAtCell } = buildHeatmap('90d', weekStart);
    expect(listTexts(layout.rowLabels).join('')).toBe(expectedLabels);
    expect(findDateAtCell(1, 0)).toBe(expectedDate);
  });

  it.each([
    ['before the range', 0, 0],
    ['after today', 13, 2],
    ['in the month labels', 5, -1],
  ])('has no day %s', (_, columnIndex, rowIndex) => {
    expect(buildHeatmap('90d').findDateAtCell(columnIndex, rowIndex)).toBeUndefined();
  });

  it('splits ten years into sections of a quarter that cover each day once', () => {
    const { sectionRanges } = buildHeatmap(TEN_YEARS);
    expect(sectionRanges).toHaveLength(40);
    expect(sumBy(sectionRanges, countDays)).toBe(3652);
  });

  it('starts ten years at the section of today and names its year', () => {
    const { columnLabels } = buildHeatmap(TEN_YEARS);
    expect(listTexts(columnLabels)).toEqual(['Apr 2026', 'May 2026', 'Jun 2026']);
  });
});
