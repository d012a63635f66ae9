import { screen } from '@testing-library/react-native';
import { getStatistic, renderMetricDetail } from '../../../test/metricDetail';

const twoRuns = {
  '2026-06-01': 1,
  '2026-06-02': 1,
  '2026-06-03': 1,
  '2026-06-05': 1,
  '2026-06-06': 1,
};

describe('streaks', () => {
  it('acceptance 4: shows a longest streak of 3 and a shortest of 2 for days 1, 2, 3, 5 and 6', async () => {
    await renderMetricDetail({ valuesByDate: twoRuns });

    expect(getStatistic('Longest streak')).toHaveTextContent(/^3 days/);
    expect(getStatistic('Shortest streak')).toHaveTextContent(/^2 days/);
  });

  it('lists the runs with their dates, longest first, when a streak is pressed', async () => {
    const { user } = await renderMetricDetail({ valuesByDate: twoRuns });

    await user.press(getStatistic('Longest streak'));

    expect(
      screen.getAllByText(/^\d Jun – \d Jun 2026$/).map(({ props }) => props.children),
    ).toEqual(['1 Jun – 3 Jun 2026', '5 Jun – 6 Jun 2026']);
  });

  it('counts in the period of the goal', async () => {
    await renderMetricDetail({
      metric: { goalValue: 1, goalPeriod: 'week' },
      valuesByDate: { '2026-06-23': 1, '2026-06-30': 1 },
    });

    expect(screen.getByLabelText('Current streak, 2 weeks')).toBeOnTheScreen();
  });

  it('shows a dash before the first run', async () => {
    await renderMetricDetail();

    expect(getStatistic('Longest streak')).toHaveTextContent(/^—/);
  });
});

describe('goal summary', () => {
  it('fills the bar by the share of the goal that is reached', async () => {
    await renderMetricDetail({
      metric: { unit: 'ml', goalValue: 2000 },
      entries: [{ value1: 1400 }],
    });

    expect(screen.getByLabelText('At least 2,000 ml a day')).toHaveAccessibilityValue({ now: 70 });
  });

  it('shows the overrun of an exceeded limit', async () => {
    await renderMetricDetail({
      metric: { unit: '€', goalValue: 100, goalDirection: 'atMost' },
      entries: [{ value1: 140 }],
    });

    expect(screen.getByText('40 € over')).toBeOnTheScreen();
  });
});

describe('latest entries', () => {
  it('opens the day of the last entry from the summary', async () => {
    const { user } = await renderMetricDetail({ valuesByDate: twoRuns });

    await user.press(screen.getByText(/^Last entry/));

    expect(screen.getByText('Sat, 6 Jun 2026')).toBeOnTheScreen();
  });
});
