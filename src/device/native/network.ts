import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../DeviceServices';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the status is unknown; a request may then still succeed.
    subscribeToStatus: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
