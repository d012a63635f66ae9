import { act, screen, userEvent } from '@testing-library/react-native';
import { createAccount, signOut } from '../../../src/store/thunks/accountThunks';
import { deleteMetric, setMetricArchived } from '../../../src/store/thunks/metricThunks';
import { buildEntrySequence } from '../../../test/buildEntrySequence';
import { buildMetric, TEST_NOW } from '../../../test/builders';
import { FAKE_CREDENTIALS, FakeServer } from '../../../test/fakes/FakeServer';
import { advanceTime } from '../../../test/renderApp';
import { pressButtons, renderSignedInApp } from '../../../test/renderSignedInApp';
import { getVisibleRecords } from '../../../test/testStore';

const water = buildMetric({ name: 'Water' });
const [steps, mood] = [buildMetric({ name: 'Steps' }), buildMetric({ name: 'Mood' })];
const phoneRecords = {
  metrics: [water],
  entries: buildEntrySequence(water.id, 2),
  chartConfigs: [],
};
const backupRecords = {
  metrics: [steps, mood],
  entries: buildEntrySequence(steps.id, 10),
  chartConfigs: [],
};
let server, store;

beforeEach(async () => {
  server = new FakeServer();
  server.user.backup.saveData(backupRecords);
  ({ store } = await renderSignedInApp('Account', { records: phoneRecords, server }));
});

describe('Sync', () => {
  it('reports what it sent and received', async () => {
    await pressButtons('Sync');

    expect(screen.getByText('Sent 3 changes, received 12')).toBeOnTheScreen();
  });

  it('names a metric that another device deleted', async () => {
    server.user.backup.syncData({
      metrics: [{ id: water.id, updatedAt: TEST_NOW, deleted: true }],
    });
    await pressButtons('Sync');

    expect(screen.getByText('Deleted on another device: Water')).toBeOnTheScreen();
  });

  it('asks before the first sync with a different account', async () => {
    await pressButtons('Sync', 'Done');
    await act(() => store.dispatch(signOut()));
    await act(() =>
      store.dispatch(createAccount({ ...FAKE_CREDENTIALS, email: 'other@example.com' })),
    );
    await pressButtons('Sync');

    expect(screen.getByText('Sync with a different account?')).toBeOnTheScreen();
    expect(server.api.usersByEmail.get('other@example.com').backup.getSummary().metricCount).toBe(
      0,
    );
  });
});

it.each(['Save to server', 'Restore from server'])(
  '%s confirms with the counts of both sides',
  async name => {
    await pressButtons(name);

    expect(screen.getByText('1 metric · 2 entries')).toBeOnTheScreen();
    expect(screen.getByText('2 metrics · 10 entries')).toBeOnTheScreen();
  },
);

it.each(['Save to server', 'Restore from server', 'Delete server data'])(
  '%s changes nothing without confirmation',
  async name => {
    await pressButtons(name, 'Cancel');

    expect(getVisibleRecords(store)).toEqual(phoneRecords);
    expect(server.user.backup.restoreData()).toMatchObject(backupRecords);
  },
);

describe('Save', () => {
  it('replaces the backup', async () => {
    await pressButtons('Save to server', 'Replace the backup');

    expect(screen.getByRole('heading', { name: 'Saved to server' })).toBeOnTheScreen();
    expect(server.user.backup.restoreData()).toMatchObject(phoneRecords);
  });

  it('suggests Sync when this phone has not received the current backup', async () => {
    await pressButtons('Save to server');

    expect(screen.getByText(/To keep both, use Sync instead/)).toBeOnTheScreen();
  });

  it('is refused on an empty phone', async () => {
    await act(async () => store.dispatch(deleteMetric(water.id)));
    await pressButtons('Save to server');

    expect(screen.getByText(/This phone has no metrics/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('replaces the data on the phone', async () => {
    await pressButtons('Restore from server', 'Replace this phone’s data');

    expect(getVisibleRecords(store)).toEqual(backupRecords);
  });

  it('reports the week start and the day start in use', async () => {
    await pressButtons('Restore from server', 'Replace this phone’s data');

    expect(screen.getByText(/weeks start on Monday and days start at 0?0:00/)).toBeOnTheScreen();
  });

  it('warns about unsynced changes', async () => {
    await pressButtons('Sync', 'Done');
    await act(async () => store.dispatch(setMetricArchived(water.id, true)));
    await pressButtons('Restore from server');

    expect(screen.getByText(/including 1 change that you haven’t synced/)).toBeOnTheScreen();
  });

  it('is refused when the server is empty', async () => {
    server.user.backup.deleteData();
    await pressButtons('Restore from server');

    expect(screen.getByText(/there’s nothing to restore/)).toBeOnTheScreen();
  });
});

it('deletes the server data after confirmation', async () => {
  await pressButtons('Delete server data', 'Delete from the server', 'Done');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

describe('a slow request', () => {
  beforeEach(async () => {
    server.delayMs = 60000;
    await pressButtons('Sync');
  });

  it('can be cancelled', async () => {
    await pressButtons('Cancel');

    expect(screen.getByText('Cancelled. Nothing changed on this phone.')).toBeOnTheScreen();
    expect(getVisibleRecords(store)).toEqual(phoneRecords);
  });

  it('can be retried after its timeout', async () => {
    await advanceTime(15000);
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    server.delayMs = 0;
    await pressButtons('Retry');

    expect(screen.getByRole('heading', { name: 'Synced' })).toBeOnTheScreen();
  });
});

describe('a refused request', () => {
  it('shows the message of the server', async () => {
    server.responseOverride = {
      status: 500,
      body: { code: 'internal_error', message: 'The disk is full.' },
    };
    await pressButtons('Sync');

    expect(screen.getByText('The disk is full.')).toBeOnTheScreen();
  });

  it('asks for sign-in after a 401', async () => {
    server.rejectsTokens = true;
    await pressButtons('Sync', 'Sign in');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('user@example.com');
  });

  it('still needs its confirmation when it is retried', async () => {
    server.isOffline = true;
    await pressButtons('Restore from server');
    server.isOffline = false;
    await pressButtons('Retry');

    expect(screen.getByText('Restore from server?')).toBeOnTheScreen();
  });
});

it('signs out after confirmation', async () => {
  await pressButtons('Sign out', 'Sign out of this phone');

  expect(screen.getByRole('button', { name: 'Sign in or create account' })).toBeOnTheScreen();
});

describe('Delete account', () => {
  async function submitPassword(password) {
    await pressButtons('Delete account');
    await userEvent.paste(screen.getByLabelText('Password'), password);
    await pressButtons('Delete my account');
  }

  it('deletes the account', async () => {
    await submitPassword(FAKE_CREDENTIALS.password);

    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
    expect(server.api.usersByEmail.size).toBe(0);
  });

  it('refuses a wrong password', async () => {
    await submitPassword('wrong-password');

    expect(screen.getByRole('alert')).toHaveTextContent('The password is wrong.');
  });
});
