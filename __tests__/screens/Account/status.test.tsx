import { act, screen } from '@testing-library/react-native';
import { createEntry } from '../../../src/store/thunks/entryThunks';
import { buildDailyEntries, buildMetric, TEST_NOW } from '../../../test/builders';
import { FakeServer } from '../../../test/fakes/FakeServer';
import { advanceTime, openScreen, renderApp } from '../../../test/renderApp';
import { pressButtons, renderSignedInApp } from '../../../test/renderSignedInApp';

const metric = buildMetric();
const records = {
  metrics: [metric],
  entries: buildDailyEntries(metric, { '2026-06-01': 1, '2026-06-02': 2 }),
};

describe('when signed out', () => {
  beforeEach(async () => {
    await renderApp();
    await openScreen('Account');
  });

  it.each(['Sync', 'Save to server', 'Restore from server', 'Delete server data'])(
    'shows "Sign in required" on %s',
    name => {
      expect(screen.getByRole('button', { name })).toHaveTextContent(/Sign in required/);
    },
  );

  it('leads from an action to the sign-in form', async () => {
    await pressButtons('Restore from server');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});

it('shows "Offline" on every server action and disables it', async () => {
  const { services } = await renderSignedInApp('Account');
  await act(async () => services.network.setOnline(false));

  expect(screen.getAllByRole('button', { name: 'Offline', disabled: true })).toHaveLength(6);
});

it('says that a new account has no backup', async () => {
  await renderSignedInApp('Account');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('shows the time and the counts of the backup', async () => {
  await renderSignedInApp('Account', { records });
  await pressButtons('Sync', 'Done');

  expect(screen.getByText('Today at 18:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Metrics: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries: 2')).toBeOnTheScreen();
});

it('counts the changes since the last sync', async () => {
  const { store } = await renderSignedInApp('Account', { records });
  await pressButtons('Sync', 'Done');
  await act(async () => store.dispatch(createEntry(metric.id, { timestamp: TEST_NOW, value1: 3 })));

  expect(screen.getByLabelText('Changes to sync: 1')).toBeOnTheScreen();
});

describe('live updates', () => {
  let server;

  beforeEach(async () => {
    server = new FakeServer();
    await renderSignedInApp('Account', { records, server });
    await pressButtons('Sync', 'Done');
  });

  it('show the change of another device with its time', async () => {
    await advanceTime(5 * 60000);
    server.user.backup.syncData({ metrics: [buildMetric()] });
    await act(async () => server.publishSummaries());

    expect(screen.getByText(/Another device has changed the backup/)).toBeOnTheScreen();
    expect(screen.getByText('Today at 18:05')).toBeOnTheScreen();
  });

  it('do not attribute a change of this phone to another device', () => {
    expect(screen.queryByText(/Another device/)).not.toBeOnTheScreen();
  });

  it('sign the user out when the token is revoked', async () => {
    server.rejectsTokens = true;
    await act(async () => server.publishSummaries());

    expect(screen.getByRole('heading', { name: 'You’ve been signed out' })).toBeOnTheScreen();
  });

  it('stop when the screen closes', async () => {
    await pressButtons('Back');

    expect(server.sockets.size).toBe(0);
  });
});
