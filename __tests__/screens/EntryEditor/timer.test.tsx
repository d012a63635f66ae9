import { screen } from '@testing-library/react-native';
import { parseDateKey } from '../../../src/analytics/day';
import { selectTimerStart } from '../../../src/store/slices/timersSlice';
import { buildMetric } from '../../../test/builders';
import { pickDate, pickTime, resumeApp } from '../../../test/deviceEvents';
import { openEntryEditor } from '../../../test/editors';
import { advanceTime } from '../../../test/renderApp';

const reading = buildMetric({ name: 'Reading', kind: 'duration' });

/** Starts the timer within the first second of 18:00 on 30 June 2026 and resumes the app at now. */
async function runTimerUntil(now: string) {
  const editor = await openEntryEditor(reading);
  await editor.selectOption('Timer');
  await editor.pressButton('Start timer');
  await resumeApp(now);
  return {
    ...editor,
    hasTimer: () => selectTimerStart(editor.store.getState(), reading.id) !== undefined,
  };
}

describe('timer', () => {
  it('keeps running on the card after the editor closes', async () => {
    const editor = await runTimerUntil('2026-06-30T18:25:00.000Z');
    await editor.pressButton('Close');
    expect(screen.getByText(/Timer running/)).toBeOnTheScreen();
  });

  it('fills in start and end when it stops', async () => {
    const editor = await runTimerUntil('2026-06-30T18:25:00.000Z');
    await editor.pressButton('Stop timer');
    expect(screen.getByRole('button', { name: 'Start time, 18:00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End time, 18:25' })).toBeOnTheScreen();
    expect(await editor.saveEntry()).toMatchObject([{ value1: 1500 }]);
  });

  it('stays stored from Stop until Save', async () => {
    const editor = await runTimerUntil('2026-06-30T18:25:00.000Z');
    await editor.pressButton('Stop timer');
    expect(editor.hasTimer()).toBe(true);
    await editor.saveEntry();
    expect(editor.hasTimer()).toBe(false);
  });

  it('continues from the same start after Keep timing', async () => {
    const editor = await runTimerUntil('2026-06-30T18:25:00.000Z');
    await editor.pressButton('Stop timer');
    await editor.selectOption('Timer');
    await editor.pressButton('Keep timing');
    await resumeApp('2026-06-30T18:30:00.000Z');
    await editor.pressButton('Stop timer');
    expect(await editor.saveEntry()).toMatchObject([{ value1: 1800 }]);
  });

  it('asks for a corrected end after 7 days', async () => {
    const editor = await runTimerUntil('2026-07-08T09:00:00.000Z');
    await editor.pressButton('Stop timer');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /more than 7 days. Set when it really ended/,
    );
    expect(await editor.saveEntry()).toEqual([]);
  });

  it('keeps its start when the end is corrected', async () => {
    const editor = await runTimerUntil('2026-07-08T09:00:00.000Z');
    await editor.pressButton('Stop timer');
    await editor.pressButton(/^End date/);
    await pickDate('2026-06-30');
    await editor.pressButton(/^End time/);
    await pickTime('19:00');
    expect(await editor.saveEntry()).toMatchObject([
      { timestamp: '2026-06-30T18:00:00.000Z', value1: 3600 },
    ]);
  });

  it('keeps running when a typed length is saved', async () => {
    const editor = await runTimerUntil('2026-06-30T18:25:00.000Z');
    await editor.selectOption('Length');
    await editor.pressKeys('5');
    await editor.saveEntry();
    expect(editor.hasTimer()).toBe(true);
  });

  it.each([[['Discard timer', 'Discard']], [['Stop timer', 'Close', 'Discard']]])(
    'is removed without an entry by %j',
    async buttonNames => {
      const editor = await runTimerUntil('2026-06-30T18:25:00.000Z');
      for (const name of buttonNames) {
        await editor.pressButton(name);
        await advanceTime(500);
      }
      expect(editor.hasTimer()).toBe(false);
      expect(editor.getEntries()).toEqual([]);
    },
  );

  it('is not offered for a past day', async () => {
    await openEntryEditor(reading, { day: parseDateKey('2026-06-29') });
    expect(screen.queryByRole('radio', { name: 'Timer' })).not.toBeOnTheScreen();
  });
});
