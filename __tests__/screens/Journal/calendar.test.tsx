import { screen } from '@testing-library/react-native';
import { selectEntries } from '../../../src/store/selectors/entrySelectors';
import { fireAccessibilityAction } from '../../../test/fireAccessibilityAction';
import { listRowValues, mood, renderJournal } from '../../../test/journal';
import { advanceTime } from '../../../test/renderApp';

async function renderMonthCalendar(options) {
  const app = await renderJournal(options);
  await app.user.press(screen.getByLabelText('Show month calendar'));
  return app;
}

describe('week strip', () => {
  it.each([
    [1, /^Monday,? 29 June/],
    [0, /^Sunday,? 28 June/],
  ])('follows weekStart %i', async (weekStart, expectedName) => {
    await renderJournal({ settings: { weekStart } });

    expect(screen.getAllByLabelText(/ logged$/)[0]).toHaveAccessibleName(expectedName);
  });

  it('selects today and names the number of metrics logged on it', async () => {
    await renderJournal();

    expect(screen.getByLabelText(/30 June, 2 metrics logged/)).toBeSelected();
  });

  it('disables future days', async () => {
    await renderJournal();

    expect(screen.getByLabelText(/ 1 July/)).toBeDisabled();
  });

  it('starts the list on the pressed day', async () => {
    const { user } = await renderJournal();

    await user.press(screen.getByLabelText(/29 June/));

    expect(listRowValues()).toEqual(['200 ml', '100 ml']);
  });

  it('returns to today', async () => {
    const { user } = await renderJournal();
    await user.press(screen.getByLabelText(/29 June/));

    await user.press(screen.getByLabelText('Back to today'));

    expect(listRowValues()).toHaveLength(4);
  });

  it('shows the previous week through an accessibility action', async () => {
    await renderJournal();

    fireAccessibilityAction(screen.getByLabelText(/30 June/), 'previousWeek');

    expect(await screen.findByLabelText(/23 June/)).toBeSelected();
  });
});

describe('month calendar', () => {
  it('has a cell for each day of the month', async () => {
    await renderMonthCalendar();

    expect(screen.getAllByLabelText(/ June, .* logged$/)).toHaveLength(30);
  });

  it('disables the next month in the current month', async () => {
    await renderMonthCalendar();

    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  it('filters by a metric of the month summary', async () => {
    const { user } = await renderMonthCalendar();

    await user.press(screen.getByText('Mood'));

    expect(screen.getByLabelText(/29 June, 0 metrics logged/)).toBeOnTheScreen();
  });

  it('opens the entries of a day in an earlier year', async () => {
    const { user } = await renderMonthCalendar();
    await user.press(screen.getByLabelText('Previous year'));

    await user.press(screen.getByLabelText(/15 June/));

    expect(listRowValues()).toEqual(['100 ml']);
  });

  it('keeps its month when the list is shown', async () => {
    const { user } = await renderMonthCalendar();
    await user.press(screen.getByLabelText('Previous month'));

    await user.press(screen.getByLabelText('Show list'));

    expect(screen.getByLabelText(/31 May, /)).toBeSelected();
  });

  it('adds an entry of the chosen metric to a past day', async () => {
    const { user, store } = await renderMonthCalendar();
    await user.press(screen.getByLabelText(/10 June/));
    await user.press(screen.getByLabelText('Add an entry to this day'));
    await advanceTime(500);
    await user.press(screen.getAllByText('Mood').at(-1));
    await advanceTime(1000);

    await user.paste(screen.getByLabelText(/^(Value|Rating)$/), '5');
    await user.press(screen.getByLabelText('Save entry'));

    expect(selectEntries(store.getState(), mood.id)[0].timestamp).toMatch(/^2026-06-10T/);
  });
});
