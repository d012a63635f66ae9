import type { NetworkMonitor } from '../../src/device/DeviceServices';

export const browserNetwork: NetworkMonitor = {
  subscribeToStatus(listener) {
    const controller = new AbortController();
    const reportStatus = () => listener(navigator.onLine);
    window.addEventListener('online', reportStatus, { signal: controller.signal });
    window.addEventListener('offline', reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};
