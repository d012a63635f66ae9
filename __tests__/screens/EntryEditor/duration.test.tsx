import { screen } from '@testing-library/react-native';
import { buildEntry, buildMetric, TEST_NOW } from '../../../test/builders';
import { pickDate, pickTime } from '../../../test/deviceEvents';
import { openEntryEditor, replaceText } from '../../../test/editors';

const reading = buildMetric({ name: 'Reading', kind: 'duration' });
const sleep = buildMetric({ name: 'Sleep', kind: 'duration', goalValue: 25200 });
const LAST_NIGHT = {
  timestamp: '2026-06-29T23:05:00.000Z',
  endTimestamp: '2026-06-30T06:45:00.000Z',
  value1: 27600,
};

describe('duration as a length', () => {
  it('ends now and stores its start', async () => {
    const editor = await openEntryEditor(reading);
    await editor.pressKeys('90');
    expect(await editor.saveEntry()).toMatchObject([
      { timestamp: '2026-06-30T16:30:00.000Z', endTimestamp: TEST_NOW, value1: 5400 },
    ]);
  });

  it('ends at the picked time', async () => {
    const editor = await openEntryEditor(sleep);
    await editor.selectOption('Length');
    replaceText('Hours', '7');
    replaceText('Minutes', '40');
    await editor.pressButton('End time, 18:00');
    await pickTime('06:45');
    expect(await editor.saveEntry()).toMatchObject([LAST_NIGHT]);
  });

  it.each([
    ['', 'Enter how long it lasted'],
    ['0', 'Duration must be more than 0'],
    ['169', 'Duration can’t be more than 7 days'],
    ['999999999999999', 'Duration can’t be more than 7 days'],
  ])('refuses "%s" hours', async (text, message) => {
    const editor = await openEntryEditor(reading);
    replaceText('Hours', text);
    expect(await editor.saveEntry()).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('carries over to start and end', async () => {
    const editor = await openEntryEditor(reading);
    await editor.pressKeys('45');
    await editor.selectOption('Start and end');
    expect(screen.getByRole('button', { name: 'Start time, 17:15' })).toBeOnTheScreen();
  });
});

describe('duration as start and end', () => {
  it('crosses midnight without a date being picked', async () => {
    const editor = await openEntryEditor(sleep);
    await editor.pressButton(/^Start time/);
    await pickTime('23:05');
    await editor.pressButton(/^End time/);
    await pickTime('06:45');
    expect(await editor.saveEntry()).toMatchObject([LAST_NIGHT]);
  });

  it('repeats the clock times of the previous night with one press', async () => {
    const previousNight = buildEntry({
      metricId: sleep.id,
      timestamp: '2026-06-28T23:05:00.000Z',
      endTimestamp: '2026-06-29T06:45:00.000Z',
      value1: 27600,
    });
    const editor = await openEntryEditor(sleep, { entries: [previousNight] });
    expect(await editor.saveEntry()).toMatchObject([previousNight, LAST_NIGHT]);
  });

  it('refuses an end before the start', async () => {
    const editor = await openEntryEditor(sleep);
    await editor.pressButton(/^Start date/);
    await pickDate('2026-06-30');
    await editor.pressButton(/^End date/);
    await pickDate('2026-06-29');
    expect(await editor.saveEntry()).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent('End must be after start');
  });

  it('carries over to the length', async () => {
    const editor = await openEntryEditor(sleep);
    await editor.pressButton(/^Start time/);
    await pickTime('17:15');
    await editor.selectOption('Length');
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('45');
  });

  it('does not count the suggestion or a mode switch as a change', async () => {
    const editor = await openEntryEditor(sleep);
    await editor.selectOption('Length');
    await editor.pressButton('Close');
    expect(screen.getByRole('button', { name: 'Add entry to Sleep' })).toBeOnTheScreen();
  });
});
