import { generateDemoRecords } from '../../dev/demo/generateDemoRecords';
import { CHART_TYPES } from '../../src/models/chartConfig';
import { METRIC_KINDS } from '../../src/models/metric';
import { TEST_NOW } from '../../test/builders';

const now = Date.parse(TEST_NOW);
const records = generateDemoRecords(now);

describe('generateDemoRecords', () => {
  it('returns the same records for the same time', () => {
    expect(generateDemoRecords(now)).toEqual(records);
  });

  it('has a metric of every kind', () => {
    expect(new Set(records.metrics.map(metric => metric.kind))).toEqual(new Set(METRIC_KINDS));
  });

  it('has a visible chart of every type', () => {
    const visibleCharts = records.chartConfigs.filter(chart => chart.metricId && chart.visible);

    expect(new Set(visibleCharts.map(chart => chart.type))).toEqual(new Set(CHART_TYPES));
  });

  it.each(['UTC', 'Pacific/Auckland', 'America/Los_Angeles'])(
    'ends no entry after now in %s',
    timeZone => {
      setTimeZone(timeZone);

      const { entries } = generateDemoRecords(now);

      expect(entries.filter(entry => (entry.endTimestamp ?? entry.timestamp) > TEST_NOW)).toEqual(
        [],
      );
    },
  );

  it('has no value that JSON would change or drop', () => {
    expect(JSON.parse(JSON.stringify(records))).toStrictEqual(records);
  });
});
