import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { useAppDispatch } from '../store/hooks';
import { flushStorage } from '../store/persistence';
import { clockUpdated, localeUpdated, networkStatusUpdated } from '../store/slices/deviceSlice';
import { MS_PER_MINUTE } from '../utils/time';

/** Keeps the store's clock, locale and network status current, and flushes storage on suspension. */
export function DeviceStatusObserver() {
  const dispatch = useAppDispatch();
  const { locale, network } = useDeviceServices();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function updateClockAndLocale() {
      clearTimeout(timeoutId);
      const now = Date.now();
      dispatch(localeUpdated(locale.getLocale()));
      dispatch(clockUpdated(now));
      timeoutId = setTimeout(updateClockAndLocale, MS_PER_MINUTE - (now % MS_PER_MINUTE));
    }

    updateClockAndLocale();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        updateClockAndLocale();
      } else {
        dispatch(flushStorage());
      }
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [dispatch, locale]);

  useEffect(
    () => network.subscribeToStatus(isOnline => dispatch(networkStatusUpdated(isOnline))),
    [dispatch, network],
  );

  return null;
}
