import { screen } from '@testing-library/react-native';
import { buildDailyEntries, buildMetric } from '../../test/builders';
import { resumeApp } from '../../test/deviceEvents';
import { advanceTime, renderApp } from '../../test/renderApp';

describe('logging at 23:59 and resuming at 00:01', () => {
  beforeEach(async () => {
    const metric = buildMetric({ unit: 'ml', goalValue: 500 });
    const { user } = await renderApp({
      records: { metrics: [metric], entries: buildDailyEntries(metric, { '2026-06-29': 500 }) },
      now: '2026-06-30T23:59:00.000Z',
    });
    await user.longPress(screen.getByRole('button', { name: 'Add entry to Water' }));
    await resumeApp('2026-07-01T00:01:00.000Z');
  });

  it('shows an empty today', () => {
    expect(screen.getByText('0 of 500 ml today')).toBeOnTheScreen();
  });

  it('keeps the streak', () => {
    expect(screen.getByLabelText('Streak of 2 days')).toBeOnTheScreen();
  });
});

describe('today', () => {
  it('changes at midnight while the app is open', async () => {
    await renderApp({ now: '2026-06-30T23:59:58.000Z' });

    await advanceTime(2000);

    expect(screen.getByText(/Wednesday,? 1 July/)).toBeOnTheScreen();
  });

  it('changes with the time zone', async () => {
    await renderApp({ now: '2026-06-30T18:00:00.000Z' });

    setTimeZone('Asia/Tokyo');
    await resumeApp('2026-06-30T18:00:30.000Z');

    expect(screen.getByText(/Wednesday,? 1 July/)).toBeOnTheScreen();
  });
});
