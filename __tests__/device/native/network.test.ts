import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../../src/device/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%s as isOnline=%s', (isConnected, isOnline) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(handleState => handleState({ isConnected }));

  createNetworkMonitor().subscribeToStatus(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it('disables the reachability requests', () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
