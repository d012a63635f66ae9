import { act, screen } from '@testing-library/react-native';
import { createEntry } from '../../../src/store/thunks/entryThunks';
import { deleteMetric } from '../../../src/store/thunks/metricThunks';
import { buildEntry, TEST_NOW } from '../../../test/builders';
import { resumeApp } from '../../../test/deviceEvents';
import { listRowValues, mood, renderJournal, water } from '../../../test/journal';
import { advanceTime } from '../../../test/renderApp';

async function renderFilteredByMood() {
  const app = await renderJournal();
  await app.user.press(screen.getByLabelText('Filter by metric'));
  await app.user.press(screen.getAllByText('Mood').at(-1));
  await advanceTime(500);
  return app;
}

describe('Journal list', () => {
  it('lists the entries of all metrics, newest first', async () => {
    await renderJournal();

    expect(listRowValues()).toEqual(['300 ml', '4 / 5', '200 ml', '100 ml']);
  });

  it('includes the entries of an archived metric', async () => {
    await renderJournal({
      records: {
        metrics: [{ ...water, archived: true }],
        entries: [buildEntry({ metricId: water.id, value1: 50 })],
      },
    });

    expect(listRowValues()).toEqual(['50 ml']);
  });

  it('shows an entry that was added while another tab was open', async () => {
    const { user, store } = await renderJournal();
    await user.press(screen.getByRole('tab', { name: 'Metrics' }));
    await act(async () =>
      store.dispatch(createEntry(water.id, { timestamp: TEST_NOW, value1: 50 })),
    );

    await user.press(screen.getByRole('tab', { name: 'Journal' }));

    expect(listRowValues()).toContain('50 ml');
  });

  it('starts with an empty day after midnight', async () => {
    await renderJournal();

    await resumeApp('2026-07-01T00:01:00.000Z');

    expect(screen.getByText('Nothing logged on this day')).toBeOnTheScreen();
  });

  it('offers to create a metric when there is none', async () => {
    await renderJournal({ records: {} });

    expect(screen.getByText('Your journal starts here')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create metric' })).toBeOnTheScreen();
  });

  it('opens Entry Editor for the only metric when there is no entry', async () => {
    const { user } = await renderJournal({ records: { metrics: [water] } });

    await user.press(screen.getByRole('button', { name: 'Add entry' }));

    expect(screen.getByRole('button', { name: 'Save entry' })).toBeOnTheScreen();
  });
});

describe('Journal filter', () => {
  it('lists only the selected metric', async () => {
    await renderFilteredByMood();

    expect(listRowValues()).toEqual(['4 / 5']);
  });

  it('is removed by its chip', async () => {
    const { user } = await renderFilteredByMood();

    await user.press(screen.getByLabelText('Remove the filter Mood'));

    expect(listRowValues()).toHaveLength(4);
  });

  it('ends when its metric is deleted', async () => {
    const { store } = await renderFilteredByMood();

    await act(async () => store.dispatch(deleteMetric(mood.id)));

    expect(listRowValues()).toEqual(['300 ml', '200 ml', '100 ml']);
  });
});
