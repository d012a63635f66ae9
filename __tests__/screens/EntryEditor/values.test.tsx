import { fireEvent, screen } from '@testing-library/react-native';
import { buildDailyEntries, buildMetric, TEST_NOW } from '../../../test/builders';
import { openEntryEditor, replaceText } from '../../../test/editors';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { GERMAN_LOCALE } from '../../../test/locales';

const water = buildMetric({ unit: 'ml', goalValue: 2000 });
const mood = buildMetric({ name: 'Mood', kind: 'rating' });

describe('number', () => {
  it('saves the keys pressed on the number pad at the current time', async () => {
    const editor = await openEntryEditor(water);
    await editor.pressKeys('35.5');
    expect(await editor.saveEntry()).toMatchObject([{ value1: 35.5, timestamp: TEST_NOW }]);
  });

  it.each(['72,5', '72.5', ' 72,5 '])('saves "%s" as 72.5', async text => {
    const editor = await openEntryEditor(water);
    replaceText('Value', text);
    expect(await editor.saveEntry()).toMatchObject([{ value1: 72.5 }]);
  });

  it.each([
    ['', 'Enter a value'],
    ['lots', 'Enter a number, such as 72.5'],
    ['1,234', '“1,234” could mean 1234 or 1.234. Type the one you mean.'],
  ])('refuses "%s" and names the cause', async (text, message) => {
    const editor = await openEntryEditor(water);
    replaceText('Value', text);
    expect(await editor.saveEntry()).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('types the decimal separator of the locale', async () => {
    const editor = await openEntryEditor(water, { services: createFakeServices(GERMAN_LOCALE) });
    await editor.pressKeys('1.234');
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('1,234');
    expect(await editor.saveEntry()).toMatchObject([{ value1: 1.234 }]);
  });

  it('saves a negative value when the sign precedes the digits', async () => {
    const editor = await openEntryEditor(water);
    await editor.pressButton('Change sign');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    await editor.pressKeys('4');
    expect(await editor.saveEntry()).toMatchObject([{ value1: -4 }]);
  });

  it('fills in a recent value', async () => {
    const entries = buildDailyEntries(water, { '2026-06-29': 250 });
    const editor = await openEntryEditor(water, { entries });
    await editor.selectOption('250 ml');
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('250');
  });

  it('shows the effect on the goal', async () => {
    const entries = buildDailyEntries(water, { '2026-06-30': 1400 });
    const editor = await openEntryEditor(water, { entries });
    await editor.pressKeys('350');
    expect(screen.getByText('Brings today to 1,750 of 2,000 ml')).toBeOnTheScreen();
  });

  it('hides the number pad while the note has focus', async () => {
    await openEntryEditor(water);
    fireEvent(screen.getByLabelText('Note'), 'focus');
    expect(screen.queryByLabelText('Number pad')).not.toBeOnTheScreen();
    fireEvent(screen.getByLabelText('Note'), 'blur');
    expect(screen.getByLabelText('Number pad')).toBeOnTheScreen();
  });
});

describe('rating', () => {
  it('saves the selected rating', async () => {
    const editor = await openEntryEditor(mood);
    await editor.selectOption('4');
    expect(await editor.saveEntry()).toMatchObject([{ value1: 4 }]);
  });

  it('acceptance 3: saving 6 is blocked with "Rating must be 1–5"', async () => {
    const editor = await openEntryEditor(mood);
    await editor.user.type(screen.getByLabelText('Value'), '6');
    expect(await editor.saveEntry()).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent('Rating must be 1–5');
  });
});

describe('yes/no', () => {
  it('saves Yes by default', async () => {
    const editor = await openEntryEditor(buildMetric({ kind: 'boolean' }));
    expect(await editor.saveEntry()).toMatchObject([{ value1: 1 }]);
  });

  it('saves No as 0', async () => {
    const editor = await openEntryEditor(buildMetric({ kind: 'boolean' }));
    await editor.selectOption('No');
    expect(await editor.saveEntry()).toMatchObject([{ value1: 0 }]);
  });
});

describe('event', () => {
  it('saves an entry without value1', async () => {
    const editor = await openEntryEditor(buildMetric({ kind: 'event' }));
    const [entry] = await editor.saveEntry();
    expect(entry).not.toHaveProperty('value1');
  });
});

describe('second measurement', () => {
  it('receives the number pad while it has focus', async () => {
    const editor = await openEntryEditor(
      buildMetric({ value2Kind: 'number', value2Name: 'Diastolic' }),
    );
    await editor.pressKeys('128');
    fireEvent(screen.getByLabelText('Diastolic'), 'focus');
    await editor.pressKeys('95');
    expect(await editor.saveEntry()).toMatchObject([{ value1: 128, value2: 95 }]);
  });

  it('receives the number pad after a rating is selected', async () => {
    const editor = await openEntryEditor({ ...mood, value2Kind: 'number' });
    await editor.selectOption('4');
    await editor.pressKeys('12');
    expect(await editor.saveEntry()).toMatchObject([{ value1: 4, value2: 12 }]);
  });

  it('saves a duration in seconds without moving the timestamp', async () => {
    const editor = await openEntryEditor(buildMetric({ kind: 'event', value2Kind: 'duration' }));
    replaceText('Second value, Minutes', '28');
    expect(await editor.saveEntry()).toMatchObject([{ value2: 1680, timestamp: TEST_NOW }]);
  });

  it.each([
    ['rating', '3', 3],
    ['boolean', 'No', 0],
  ] as const)('saves the %s option "%s" as %i', async (value2Kind, option, value2) => {
    const editor = await openEntryEditor(buildMetric({ kind: 'event', value2Kind }));
    await editor.selectOption(option);
    expect(await editor.saveEntry()).toMatchObject([{ value2 }]);
  });

  it('saves an event as 1', async () => {
    const editor = await openEntryEditor(buildMetric({ kind: 'event', value2Kind: 'event' }));
    await editor.toggleSwitch('Second value');
    expect(await editor.saveEntry()).toMatchObject([{ value2: 1 }]);
  });

  it('is cleared by a second press on the selected option', async () => {
    const editor = await openEntryEditor(buildMetric({ kind: 'event', value2Kind: 'rating' }));
    await editor.selectOption('3');
    await editor.selectOption('3');
    const [entry] = await editor.saveEntry();
    expect(entry).not.toHaveProperty('value2');
  });
});
