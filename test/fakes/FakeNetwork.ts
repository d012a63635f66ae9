import type { NetworkMonitor, Unsubscribe } from '../../src/device/DeviceServices';

export class FakeNetwork implements NetworkMonitor {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribeToStatus(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
