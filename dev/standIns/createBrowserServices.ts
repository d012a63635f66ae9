import noop from 'lodash/noop';
import type { DeviceServices } from '../../src/device/DeviceServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles, browserShareSheet } from './files';
import { createBrowserKeychain } from './keychain';
import { browserLocale } from './locale';
import { browserNetwork } from './network';
import { createBrowserNotifications } from './notifications';
import { createBrowserStorage } from './storage';

export function createBrowserServices(storageName: string): DeviceServices {
  return {
    storage: createBrowserStorage(storageName),
    keychain: createBrowserKeychain(`${storageName}-token`),
    files: browserFiles,
    shareSheet: browserShareSheet,
    dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
    network: browserNetwork,
    locale: browserLocale,
    haptics: { playFeedback: noop },
    notifications: createBrowserNotifications(),
    systemInterface: {
      hideSplash: noop,
      setTheme(theme) {
        document.documentElement.style.colorScheme = theme === 'auto' ? 'light dark' : theme;
      },
    },
  };
}
