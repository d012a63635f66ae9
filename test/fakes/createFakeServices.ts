import type { DeviceLocale, DeviceServices, ExportFile } from '../../src/device/DeviceServices';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFiles } from './FakeFiles';
import { FakeKeychain } from './FakeKeychain';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakeStorage } from './FakeStorage';
import { BRITISH_LOCALE } from '../locales';

export function createFakeServices(locale: DeviceLocale = BRITISH_LOCALE) {
  return {
    storage: new FakeStorage(),
    keychain: new FakeKeychain(),
    files: new FakeFiles(),
    shareSheet: { shareFile: jest.fn(async (_file: ExportFile) => {}) },
    dateTimePicker: { presentation: 'dialog', Picker: FakeDateTimePicker },
    network: new FakeNetwork(),
    locale: {
      getLocale: () => ({
        ...locale,
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      }),
    },
    haptics: { playFeedback: jest.fn() },
    notifications: new FakeNotifications(),
    systemInterface: { hideSplash: jest.fn(), setTheme: jest.fn() },
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
