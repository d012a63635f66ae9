import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../DeviceServices';

const SERVICE = 'app.tallyline.token';
// The library stores a username and password pair, and rejects an empty username.
const USERNAME = 'token';

export const keychain: Keychain = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : undefined;
  },

  async setToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`store token service=${SERVICE}: setGenericPassword returned false`);
    }
  },

  async removeToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
