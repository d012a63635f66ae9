import { selectAccount, selectIsSignedIn } from '../../../src/store/slices/sessionSlice';
import { selectCursor } from '../../../src/store/slices/syncSlice';
import { deleteAccount, signOut } from '../../../src/store/thunks/accountThunks';
import { syncWithServer } from '../../../src/store/thunks/backupThunks';
import { yieldToEventLoop } from '../../../src/utils/yieldToEventLoop';
import { buildMetric } from '../../../test/builders';
import { FakeKeychain } from '../../../test/fakes/FakeKeychain';
import { FAKE_CREDENTIALS, FakeServer } from '../../../test/fakes/FakeServer';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { getVisibleRecords, loadSignedInStore, loadTestStore } from '../../../test/testStore';

const metrics = [buildMetric()];
let server, storage, keychain, store;

beforeEach(async () => {
  server = new FakeServer();
  storage = new FakeStorage();
  keychain = new FakeKeychain();
  store = await loadSignedInStore(server, { storage, keychain, records: { metrics } });
});

async function restartApp(options) {
  store = await loadTestStore({
    storage,
    keychain,
    backupService: server.backupService,
    ...options,
  });
  await yieldToEventLoop();
}

describe('the token', () => {
  it('is only in the keychain', () => {
    expect(keychain.token).toMatch(/^token-/);
    expect(JSON.stringify([store.getState(), ...storage.values])).not.toContain(keychain.token);
  });

  it('works after a restart', async () => {
    await restartApp();

    expect((await store.dispatch(syncWithServer())).sentCount).toBe(1);
  });

  it('is discarded when an earlier install left it', async () => {
    await restartApp({ storage: new FakeStorage() });

    expect(keychain.token).toBeUndefined();
  });

  it('is kept when storage cannot be read', async () => {
    storage.failsReads = true;
    await restartApp();

    expect(keychain.token).toMatch(/^token-/);
  });

  it('is required for a stored account to stay signed in', async () => {
    await restartApp({ keychain: new FakeKeychain() });

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });

  it('is discarded after a 401, which signs the user out', async () => {
    server.rejectsTokens = true;

    await expect(store.dispatch(syncWithServer())).rejects.toMatchObject({ code: 'unauthorized' });
    expect(keychain.token).toBeUndefined();
    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});

describe('signOut', () => {
  it('revokes the token', async () => {
    await store.dispatch(signOut());
    await yieldToEventLoop();

    expect(server.api.usersByToken.size).toBe(0);
  });

  it('works offline', async () => {
    server.isOffline = true;
    await store.dispatch(signOut());

    expect(keychain.token).toBeUndefined();
    expect(selectAccount(store.getState())).toBeUndefined();
  });

  it('keeps local data and clears the cursor', async () => {
    await store.dispatch(syncWithServer());
    await store.dispatch(signOut());

    expect(getVisibleRecords(store).metrics).toEqual(metrics);
    expect(selectCursor(store.getState())).toBeUndefined();
  });
});

describe('deleteAccount', () => {
  it('signs out and keeps local data', async () => {
    await store.dispatch(deleteAccount(FAKE_CREDENTIALS.password));

    expect(selectAccount(store.getState())).toBeUndefined();
    expect(getVisibleRecords(store).metrics).toEqual(metrics);
  });

  it('stays signed in after a wrong password', async () => {
    await expect(store.dispatch(deleteAccount('wrong'))).rejects.toMatchObject({
      code: 'wrong_password',
    });
    expect(selectIsSignedIn(store.getState())).toBe(true);
  });
});
