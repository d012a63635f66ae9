import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import type { Entry } from '../../../src/models/entry';
import type { Metric } from '../../../src/models/metric';
import { buildEntry, buildMetric } from '../../../test/builders';
import { openEntryEditor, replaceText } from '../../../test/editors';

const eventMetric = buildMetric({ kind: 'event' });

async function openSavedEntry(metricFields: Partial<Metric>, entryFields: Partial<Entry>) {
  const metric = buildMetric(metricFields);
  const timestamp = '2026-06-30T08:15:42.123Z';
  const entry = buildEntry({ timestamp, ...entryFields, metricId: metric.id });
  return { entry, ...(await openEntryEditor(metric, { entries: [entry], entryId: entry.id })) };
}

describe('new entry', () => {
  it('returns to the previous screen after Save', async () => {
    const editor = await openEntryEditor(eventMetric);
    replaceText('Note', 'Rain');
    await editor.saveEntry();
    expect(screen.getByRole('button', { name: 'Add entry to Water' })).toBeOnTheScreen();
  });

  it('is created once for a double press', async () => {
    const editor = await openEntryEditor(eventMetric);
    const saveButton = screen.getByRole('button', { name: 'Save entry' });
    await act(async () => times(2, () => fireEvent.press(saveButton)));
    expect(editor.getEntries()).toHaveLength(1);
  });

  it('omits a blank note', async () => {
    const editor = await openEntryEditor(eventMetric);
    replaceText('Note', ' \n');
    const [entry] = await editor.saveEntry();
    expect(entry).not.toHaveProperty('note');
  });

  it('refuses a note of 501 characters without truncating it', async () => {
    const editor = await openEntryEditor(eventMetric);
    replaceText('Note', 'n'.repeat(501));
    expect(await editor.saveEntry()).toEqual([]);
    expect(screen.getByText('501/500')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Shorten the note to 500 characters');
  });

  it('asks before discarding changes', async () => {
    const editor = await openEntryEditor(eventMetric);
    replaceText('Note', 'Rain');
    await editor.pressButton('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('is refused at the entry limit, and the draft stays open', async () => {
    const entry = buildEntry({ metricId: eventMetric.id, timestamp: '2026-01-01T10:00:00.000Z' });
    const editor = await openEntryEditor(eventMetric, { entries: times(250000, () => entry) });
    replaceText('Note', 'Rain');
    await editor.saveEntry();
    expect(screen.getByRole('alert')).toHaveTextContent(/holds up to 250,000 entries/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rain');
  });
});

describe('saved entry', () => {
  it.each<[string, Partial<Metric>, Partial<Entry>]>([
    ['unrounded numbers', { value2Kind: 'number' }, { value1: 0.1 + 0.2, value2: 1e-7 }],
    ['a duration without an end', { kind: 'duration' }, { value1: 90 }],
    [
      'fractional seconds',
      { kind: 'duration', value2Kind: 'duration' },
      { value1: 17.877, value2: 1.5, endTimestamp: '2026-06-30T08:16:00.000Z' },
    ],
  ])('keeps %s when only the note is edited', async (_, metricFields, entryFields) => {
    const editor = await openSavedEntry(metricFields, entryFields);
    replaceText('Note', 'Rain');
    expect(await editor.saveEntry()).toEqual([
      { ...editor.entry, note: 'Rain', updatedAt: expect.any(String) },
    ]);
  });

  it('has its value replaced by the first digit', async () => {
    const editor = await openSavedEntry({}, { value1: 350 });
    await editor.pressKeys('42');
    expect(await editor.saveEntry()).toMatchObject([{ value1: 42 }]);
  });

  it('loses only its last digit to backspace', async () => {
    const editor = await openSavedEntry({}, { value1: 350 });
    await editor.pressButton('Backspace');
    expect(await editor.saveEntry()).toMatchObject([{ value1: 35 }]);
  });

  it('shows its stored value while another is typed', async () => {
    const editor = await openSavedEntry({ unit: 'kg' }, { value1: 78.4 });
    await editor.pressKeys('8');
    expect(screen.getByText('Saved as 78.4 kg')).toBeOnTheScreen();
  });

  it('counts once in the goal hint', async () => {
    await openSavedEntry({ unit: 'ml', goalValue: 2000 }, { value1: 350 });
    expect(screen.getByText('Brings today to 350 of 2,000 ml')).toBeOnTheScreen();
  });

  it('is deleted without a question about unsaved changes', async () => {
    const editor = await openSavedEntry({}, { value1: 350 });
    replaceText('Note', 'Rain');
    await editor.pressButton('Delete entry');
    expect(editor.getEntries()).toEqual([]);
    expect(screen.getByRole('button', { name: 'Add entry to Water' })).toBeOnTheScreen();
  });

  it('is restored by Undo', async () => {
    const editor = await openSavedEntry({}, { value1: 350 });
    await editor.pressButton('Delete entry');
    await editor.pressButton('Undo');
    expect(editor.getEntries()).toMatchObject([{ id: editor.entry.id, value1: 350 }]);
  });

  it('is reported as deleted when it no longer exists', async () => {
    await openEntryEditor(eventMetric, { entryId: 'missing' });
    expect(screen.getByText('This has been deleted, so it can’t be changed.')).toBeOnTheScreen();
  });
});
