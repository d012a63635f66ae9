import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../DeviceServices';
import { createDateTimePicker } from './dateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { locale } from './locale';
import { createNetworkMonitor } from './network';
import { createNotificationService } from './notifications';
import { shareSheet } from './shareSheet';
import { systemInterface } from './systemInterface';

// Names the SQLite file. With another name the app opens without its stored data.
const DATABASE_NAME = 'tallyline';

/** Call once, at the top level of index.js: it registers the background notification handler. */
export function createNativeServices(): DeviceServices {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    keychain,
    files,
    shareSheet,
    dateTimePicker: createDateTimePicker(),
    network: createNetworkMonitor(),
    locale,
    haptics,
    notifications: createNotificationService(),
    systemInterface,
  };
}
