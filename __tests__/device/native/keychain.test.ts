import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychain } from '../../../src/device/native/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('returns the stored token', async () => {
  getGenericPassword.mockResolvedValue({ username: 'token', password: 'abc' });

  expect(await keychain.getToken()).toBe('abc');
});

it('returns undefined when no token is stored', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getToken()).toBeUndefined();
});

it('stores the token for this device only, without a biometric prompt', async () => {
  setGenericPassword.mockResolvedValue({ service: 'app.tallyline.token' });

  await keychain.setToken('abc');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service: 'app.tallyline.token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the token is not stored', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setToken('abc')).rejects.toThrow('setGenericPassword returned false');
});

it('removes the token of its own service', async () => {
  await keychain.removeToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.tallyline.token' });
});
