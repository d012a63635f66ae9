import type { Keychain } from '../../src/device/DeviceServices';

export function createBrowserKeychain(key: string): Keychain {
  return {
    getToken: async () => localStorage.getItem(key) ?? undefined,
    setToken: async token => localStorage.setItem(key, token),
    removeToken: async () => localStorage.removeItem(key),
  };
}
