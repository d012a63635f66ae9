import { act } from '@testing-library/react-native';
import { signIn } from '../../src/store/thunks/accountThunks';
import { restoreFromServer, saveToServer } from '../../src/store/thunks/backupThunks';
import { createEntry, deleteEntry } from '../../src/store/thunks/entryThunks';
import { deleteMetric, setMetricArchived } from '../../src/store/thunks/metricThunks';
import { buildEntry, buildMetric, TEST_NOW } from '../../test/builders';
import { resumeApp, setAppState } from '../../test/deviceEvents';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { FAKE_CREDENTIALS, FakeServer } from '../../test/fakes/FakeServer';
import { advanceTime, renderApp, startApp } from '../../test/renderApp';
import { loadSignedInStore } from '../../test/testStore';

const WATER = buildMetric({ reminders: [{ time: '18:30' }] });
const ENTRY_FIELDS = { timestamp: TEST_NOW, value1: 250 };

async function renderWithPermission(records = { metrics: [WATER] }) {
  const services = createFakeServices();
  services.notifications.isPermitted = true;
  const { store } = await renderApp({ records, services });
  return { store, notifications: services.notifications };
}

async function applyChange(store, thunk) {
  await act(async () => {
    store.dispatch(thunk);
  });
  await advanceTime(1000);
}

function getNextTime({ schedule }) {
  return new Date(schedule[0].fireAt).toISOString();
}

it('schedules the stored reminders at start', async () => {
  const { notifications } = await renderWithPermission();

  expect(notifications.schedule[0]).toMatchObject({
    metricId: WATER.id,
    fireAt: Date.parse('2026-06-30T18:30:00.000Z'),
    title: 'Water',
    body: 'Time to add an entry.',
  });
});

it('names the days since the last entry in a reminder with intervalDays', async () => {
  const fern = buildMetric({ reminders: [{ time: '09:00', intervalDays: 14 }] });
  const entries = [buildEntry({ metricId: fern.id, value1: 1 })];

  const { notifications } = await renderWithPermission({ metrics: [fern], entries });

  expect(notifications.schedule[0].body).toBe('Your last entry was 14 days ago.');
});

it('cancels the reminder that a new entry answers', async () => {
  const { store, notifications } = await renderWithPermission();

  await applyChange(store, createEntry(WATER.id, ENTRY_FIELDS));

  expect(getNextTime(notifications)).toBe('2026-07-01T18:30:00.000Z');
});

it('schedules a reminder again when the entry that answered it is deleted', async () => {
  const entry = buildEntry({ metricId: WATER.id, ...ENTRY_FIELDS });
  const { store, notifications } = await renderWithPermission({
    metrics: [WATER],
    entries: [entry],
  });

  await applyChange(store, deleteEntry(entry));

  expect(getNextTime(notifications)).toBe('2026-06-30T18:30:00.000Z');
});

it('does not refresh during the dispatch of a change', async () => {
  const { store, notifications } = await renderWithPermission();

  await act(async () => store.dispatch(createEntry(WATER.id, ENTRY_FIELDS)));

  expect(getNextTime(notifications)).toBe('2026-06-30T18:30:00.000Z');
});

it('refreshes without delay when the app leaves the foreground', async () => {
  const { store, notifications } = await renderWithPermission();
  await act(async () => store.dispatch(createEntry(WATER.id, ENTRY_FIELDS)));

  await setAppState('background');

  expect(getNextTime(notifications)).toBe('2026-07-01T18:30:00.000Z');
});

it('does not refresh for a change to a metric without reminders', async () => {
  const steps = buildMetric({ name: 'Steps' });
  const { store, notifications } = await renderWithPermission({ metrics: [WATER, steps] });
  const replaceSchedule = jest.spyOn(notifications, 'replaceSchedule');

  await applyChange(store, createEntry(steps.id, ENTRY_FIELDS));

  expect(replaceSchedule).not.toHaveBeenCalled();
});

it.each([
  ['archived', setMetricArchived(WATER.id, true)],
  ['deleted', deleteMetric(WATER.id)],
])('cancels the reminders of a metric that is %s', async (_change, thunk) => {
  const { store, notifications } = await renderWithPermission();

  await applyChange(store, thunk);

  expect(notifications.schedule).toEqual([]);
});

it('requests the permission and schedules the reminders after a restore', async () => {
  const server = new FakeServer();
  const otherStore = await loadSignedInStore(server, { records: { metrics: [WATER] } });
  await otherStore.dispatch(saveToServer());
  const { store, services } = await renderApp({ server });
  await applyChange(store, signIn(FAKE_CREDENTIALS));

  await applyChange(store, restoreFromServer());

  expect(getNextTime(services.notifications)).toBe('2026-06-30T18:30:00.000Z');
});

it('extends the schedule on resume', async () => {
  const { notifications } = await renderWithPermission();

  await resumeApp('2026-12-01T08:00:00.000Z');

  expect(getNextTime(notifications)).toBe('2026-12-01T18:30:00.000Z');
});

it('keeps the local time after a time zone change', async () => {
  const { notifications } = await renderWithPermission();

  setTimeZone('America/New_York');
  await resumeApp(TEST_NOW);

  expect(getNextTime(notifications)).toBe('2026-06-30T22:30:00.000Z');
});

it('schedules nothing without permission', async () => {
  const { services } = await renderApp({ records: { metrics: [WATER] } });

  expect(services.notifications.schedule).toEqual([]);
});

it('schedules on resume after the permission is granted in the system settings', async () => {
  const { services } = await renderApp({ records: { metrics: [WATER] } });

  services.notifications.isPermitted = true;
  await resumeApp(TEST_NOW);

  expect(getNextTime(services.notifications)).toBe('2026-06-30T18:30:00.000Z');
});

it('leaves the pending notifications when storage cannot be read', async () => {
  const services = createFakeServices();
  services.storage.failsReads = true;
  const replaceSchedule = jest.spyOn(services.notifications, 'replaceSchedule');

  await startApp({ services });
  await advanceTime(1000);

  expect(replaceSchedule).not.toHaveBeenCalled();
});
