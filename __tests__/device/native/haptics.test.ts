import { trigger } from 'react-native-haptic-feedback';
import { haptics } from '../../../src/device/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s', (type, libraryType) => {
  haptics.playFeedback(type);

  expect(trigger).toHaveBeenLastCalledWith(libraryType);
});
