import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from './useDeviceServices';

export function useReminderPermission() {
  const { notifications } = useDeviceServices();
  const [isPermitted, setIsPermitted] = useState<boolean>();

  useEffect(() => {
    const readPermission = () => notifications.hasPermission().then(setIsPermitted);
    readPermission();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        readPermission();
      }
    });
    return () => subscription.remove();
  }, [notifications]);

  async function requestPermission(): Promise<void> {
    setIsPermitted(undefined);
    setIsPermitted(await notifications.requestPermission());
  }

  /** The iOS settings list notifications only for an app that has requested the permission. */
  async function enableNotifications(): Promise<void> {
    if (await notifications.requestPermission()) {
      setIsPermitted(true);
    } else {
      await notifications.openSettings();
    }
  }

  return { isDenied: isPermitted === false, requestPermission, enableNotifications };
}
