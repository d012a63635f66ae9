import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { getStatistic, renderMetricDetail } from '../../../test/metricDetail';

const everySecondDayOfJune = Object.fromEntries(
  times(15, index => [`2026-06-${String(2 * index + 1).padStart(2, '0')}`, 1]),
);
const valuesByDate = { '2026-06-01': 900, '2026-06-29': 200, '2026-06-30': 400 };

describe('statistics card', () => {
  it('acceptance 5: shows a probability of 50% for entries on 15 of 30 days', async () => {
    await renderMetricDetail({ valuesByDate: everySecondDayOfJune });

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
    expect(getStatistic('Probability')).toHaveTextContent(/^50%/);
  });

  it('explains a statistic when it is pressed', async () => {
    const { user } = await renderMetricDetail({ valuesByDate: everySecondDayOfJune });

    await user.press(getStatistic('Probability'));

    expect(
      screen.getByText('The share of days in this range with an entry: 15 of 30 days.'),
    ).toBeOnTheScreen();
  });

  it('shows the frequency in the period that reads best', async () => {
    await renderMetricDetail({ valuesByDate: everySecondDayOfJune });

    expect(screen.getByLabelText('Frequency, 3.5 a week')).toBeOnTheScreen();
  });

  it('shows the total, average, minimum and maximum of a summed number', async () => {
    await renderMetricDetail({ metric: { unit: 'ml' }, valuesByDate });

    expect(screen.getByLabelText('Total, 1,500 ml')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average entry, 500 ml')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minimum, 200 ml')).toBeOnTheScreen();
    expect(screen.getByLabelText('Maximum, 900 ml')).toBeOnTheScreen();
  });

  it('recomputes for the selected range', async () => {
    const { user } = await renderMetricDetail({ valuesByDate });

    await user.press(screen.getByRole('radio', { name: '7 days' }));

    expect(screen.getByLabelText('Total, 600')).toBeOnTheScreen();
  });

  it('starts with the default range of the settings', async () => {
    await renderMetricDetail({ valuesByDate, settings: { defaultRange: '7d' } });

    expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  });

  it('omits the total of a rating', async () => {
    await renderMetricDetail({
      metric: { kind: 'rating' },
      valuesByDate: { '2026-06-29': 3, '2026-06-30': 4 },
    });

    expect(screen.getByLabelText('Average entry, 3.5 / 5')).toBeOnTheScreen();
    expect(screen.queryByText('Total')).not.toBeOnTheScreen();
  });

  it('formats duration statistics as lengths', async () => {
    await renderMetricDetail({
      metric: { kind: 'duration' },
      valuesByDate: { '2026-06-29': 3600, '2026-06-30': 7200 },
    });

    expect(screen.getByLabelText('Average entry, 1h 30m')).toBeOnTheScreen();
  });

  it('counts the answers of a boolean', async () => {
    await renderMetricDetail({
      metric: { kind: 'boolean' },
      valuesByDate: { '2026-06-27': 1, '2026-06-28': 1, '2026-06-29': 0, '2026-06-30': 1 },
    });

    expect(screen.getByLabelText('Yes rate, 75%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total Yes, 3 times')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total No, 1 time')).toBeOnTheScreen();
  });

  it('shows the intervals of an event and the time since its last entry', async () => {
    await renderMetricDetail({
      metric: { kind: 'event' },
      entries: ['26', '27', '30'].map(date => ({ timestamp: `2026-06-${date}T10:00:00.000Z` })),
    });

    expect(screen.getByLabelText('Average gap, 2d')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shortest gap, 1d')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest gap, 3d')).toBeOnTheScreen();
    expect(screen.getByLabelText('Since last, 8h')).toBeOnTheScreen();
  });

  it('shows no seconds for an event of the last minute', async () => {
    await renderMetricDetail({ metric: { kind: 'event' }, entries: [{}] });

    expect(screen.getByLabelText('Since last, Just now')).toBeOnTheScreen();
  });

  it('shows a dash for an interval with one entry', async () => {
    await renderMetricDetail({ metric: { kind: 'event' }, entries: [{}] });

    expect(getStatistic('Average gap')).toHaveTextContent(/^—/);
  });

  it('shows a dash for the average of a range without entries', async () => {
    await renderMetricDetail({ valuesByDate: { '2026-01-01': 5 } });

    expect(getStatistic('Average entry')).toHaveTextContent(/^—/);
  });

  it('gives the second measurement its own statistics', async () => {
    await renderMetricDetail({
      metric: {
        aggregate: 'avg',
        value2Kind: 'number',
        value2Name: 'Diastolic',
        value2Unit: 'mmHg',
      },
      entries: [{ value1: 120, value2: 80 }, { value1: 130, value2: 90 }, { value1: 140 }],
    });

    expect(screen.getByRole('heading', { name: 'Diastolic' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Average entry, 85 mmHg')).toBeOnTheScreen();
  });
});
