import { generateDemoRecords } from '../../dev/demo/generateDemoRecords';
import { searchCorrelations } from '../../src/analytics/correlations/searchCorrelations';
import { CHART_TYPES } from '../../src/models/chartConfig';
import { groupEntriesByMetric } from '../../src/models/entryList';
import { METRIC_KINDS } from '../../src/models/metric';
import { scheduleSteps } from '../../src/utils/steps';
import { TEST_NOW } from '../../test/builders';
import { buildCalendar } from '../../test/history';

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

  it('has exactly the three simulated correlations', async () => {
    const calendar = buildCalendar();
    const entriesByMetricId = groupEntriesByMetric(records.entries);
    const histories = records.metrics.map(metric => ({
      metric,
      entries: entriesByMetricId[metric.id],
      calendar,
    }));

    const { correlations } = await new Promise(resolve =>
      scheduleSteps(searchCorrelations(histories, calendar), resolve),
    );

    expect(
      correlations
        .map(({ predictor, outcome, lagDays }) => [
          predictor.metric.name,
          outcome.metric.name,
          lagDays,
        ])
        .sort(),
    ).toEqual([
      ['Coffee', 'Sleep', 1],
      ['Running', 'Mood', 0],
      ['Sleep', 'Mood', 0],
    ]);
  });

  it('has no value that JSON would change or drop', () => {
    expect(JSON.parse(JSON.stringify(records))).toStrictEqual(records);
  });
});
