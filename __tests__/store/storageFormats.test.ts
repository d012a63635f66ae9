import { FakeKeychain } from '../../test/fakes/FakeKeychain';
import { FakeStorage } from '../../test/fakes/FakeStorage';
import storageFormat1 from '../../test/fixtures/storageFormat1.json';
import { getVisibleRecords, loadTestStore } from '../../test/testStore';

// A fixture is what a released version stored. Never edit one: add the next format's beside it.
describe('format version 1', () => {
  let store;

  beforeEach(async () => {
    const storage = new FakeStorage();
    Object.entries(storageFormat1).forEach(([key, value]) =>
      storage.values.set(key, JSON.stringify(value)),
    );
    store = await loadTestStore({ storage, keychain: new FakeKeychain('token') });
  });

  it('loads its live records', () => {
    expect(getVisibleRecords(store)).toEqual({
      metrics: storageFormat1['page:0'],
      chartConfigs: storageFormat1['page:1'],
      entries: storageFormat1['page:3'],
    });
  });

  it('loads its tombstones', () => {
    expect(store.getState().records.entryTombstones).toEqual(storageFormat1['page:2']);
  });

  it('loads its settings, timers, session and sync state', () => {
    expect(store.getState()).toMatchObject(storageFormat1.root.slices);
  });
});
