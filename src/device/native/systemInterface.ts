import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { SystemInterface } from '../DeviceServices';

export const systemInterface: SystemInterface = {
  hideSplash() {
    BootSplash.hide({ fade: true });
  },

  setTheme(theme) {
    Appearance.setColorScheme(theme === 'auto' ? 'unspecified' : theme);
  },
};
