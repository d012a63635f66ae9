import { createStore, delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/device/DeviceServices';

export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getAllKeys: () => getKeys<string>(store),
    async getMany(keys) {
      const values = await getMany<string>(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: values => setMany(Object.entries(values), store),
    removeMany: keys => delMany(keys, store),
  };
}
