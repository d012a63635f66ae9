import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { systemInterface } from '../../../src/device/native/systemInterface';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['auto', 'unspecified'],
])('applies the theme %s as the colour scheme %s', (theme, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemInterface.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});

it('fades the splash screen out', () => {
  systemInterface.hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
