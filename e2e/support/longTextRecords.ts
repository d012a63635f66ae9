import { buildEntry, buildMetric } from '../../test/builders';

export const longNameMetric = buildMetric({
  name: 'Money set aside for the long trip around the world next year',
  category: 'Finance',
  unit: '€',
  icon: 'piggy-bank-outline',
  goalValue: 2000000,
  goalDirection: 'atMost',
  goalPeriod: 'month',
});

/** A 60-character name, seven-digit values and a note of several lines. */
export const longTextRecords = {
  metrics: [longNameMetric],
  entries: [
    { timestamp: '2027-01-08T09:00:00.000Z', value1: -42.5 },
    { timestamp: '2027-01-09T08:00:00.000Z', value1: 1234567.89 },
    {
      timestamp: '2027-01-09T12:30:00.000Z',
      value1: 1234567.89,
      note: 'Sold the flat, the car and the record collection. '.repeat(6).trim(),
    },
  ].map(fields => buildEntry({ ...fields, metricId: longNameMetric.id })),
};
