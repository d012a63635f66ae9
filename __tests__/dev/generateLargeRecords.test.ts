import { version as getUuidVersion } from 'uuid';
import { generateLargeRecords } from '../../dev/demo/generateLargeRecords';
import { METRIC_KINDS } from '../../src/models/metric';
import { TEST_NOW } from '../../test/builders';

const options = { now: Date.parse(TEST_NOW), entryCount: 1000, seed: 1 };
const { metrics, entries, chartConfigs } = generateLargeRecords(options);

describe('generateLargeRecords', () => {
  it('has 30 metrics that cover every kind', () => {
    expect(metrics).toHaveLength(30);
    expect(new Set(metrics.map(metric => metric.kind))).toEqual(new Set(METRIC_KINDS));
  });

  it.each([0, 7, 1000, 1234])('has exactly %i entries', entryCount => {
    expect(generateLargeRecords({ ...options, entryCount }).entries).toHaveLength(entryCount);
  });

  it('puts a fifth of the entries in the first metric', () => {
    expect(entries.filter(entry => entry.metricId === metrics[0].id)).toHaveLength(200);
  });

  it('spans the ten years before now', () => {
    const months = entries.map(entry => entry.timestamp.slice(0, 7)).sort();

    expect([months[0], months.at(-1)]).toEqual(['2016-07', '2026-06']);
  });

  it('gives every record a distinct version 4 UUID', () => {
    const ids = [...metrics, ...entries, ...chartConfigs].map(record => record.id);

    expect(new Set(ids).size).toBe(ids.length);
    expect(new Set(ids.map(getUuidVersion))).toEqual(new Set([4]));
  });

  it('returns the same entries for the same seed', () => {
    expect(generateLargeRecords(options).entries).toEqual(entries);
  });

  it('returns different entries for a different seed', () => {
    expect(generateLargeRecords({ ...options, seed: 2 }).entries).not.toEqual(entries);
  });
});
