import { screen } from '@testing-library/react-native';
import { parseDateKey } from '../../../src/analytics/day';
import { buildMetric } from '../../../test/builders';
import { pickDate, pickTime } from '../../../test/deviceEvents';
import { openEntryEditor } from '../../../test/editors';

const metric = buildMetric({ kind: 'event' });

describe('timestamp', () => {
  it('stores 27 March 2026 21:15, picked in April in Berlin, as 20:15Z', async () => {
    setTimeZone('Europe/Berlin');
    const editor = await openEntryEditor(metric, { now: '2026-04-10T08:30:45.123Z' });
    await editor.pressButton('Date, Today');
    await pickDate('2026-03-27');
    await editor.pressButton('Time, 10:30');
    await pickTime('21:15');
    expect(await editor.saveEntry()).toMatchObject([{ timestamp: '2026-03-27T20:15:00.000Z' }]);
  });

  it('uses the current clock time on the day of the route', async () => {
    const editor = await openEntryEditor(metric, { day: parseDateKey('2026-06-12') });
    expect(await editor.saveEntry()).toMatchObject([{ timestamp: '2026-06-12T18:00:00.000Z' }]);
  });

  it('confirms an entry saved on another day', async () => {
    const editor = await openEntryEditor(metric, { day: parseDateKey('2026-06-29') });
    await editor.saveEntry();
    expect(screen.getByText('Entry saved · Yesterday')).toBeOnTheScreen();
  });

  it('refuses a future day', async () => {
    const editor = await openEntryEditor(metric);
    await editor.pressButton('Date, Today');
    await pickDate('2026-07-01');
    expect(await editor.saveEntry()).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent('An entry can’t start on a future day');
  });
});

describe('timestamp when the day starts at 04:00', () => {
  const settings = { dayStartHour: 4 };

  it('puts 01:30 on the date after the selected day, and says so', async () => {
    const editor = await openEntryEditor(metric, { settings, day: parseDateKey('2026-06-12') });
    await editor.pressButton(/^Time/);
    await pickTime('01:30');
    expect(screen.getByText(/1:30 on Sat,? 13 Jun counts for the day before/)).toBeOnTheScreen();
    expect(await editor.saveEntry()).toMatchObject([{ timestamp: '2026-06-13T01:30:00.000Z' }]);
  });

  it('puts 23:00, picked after midnight, on the previous date', async () => {
    const editor = await openEntryEditor(metric, { settings, now: '2026-07-01T01:00:00.000Z' });
    await editor.pressButton(/^Time/);
    await pickTime('23:00');
    expect(await editor.saveEntry()).toMatchObject([{ timestamp: '2026-06-30T23:00:00.000Z' }]);
  });

  it('reads 01:30, picked in the evening, as last night', async () => {
    const editor = await openEntryEditor(metric, { settings });
    await editor.pressButton(/^Time/);
    await pickTime('01:30');
    expect(await editor.saveEntry()).toMatchObject([{ timestamp: '2026-06-30T01:30:00.000Z' }]);
  });
});
