import { useEffect, useEffectEvent } from 'react';
import { useAppStore } from '../store/hooks';
import { selectMetric } from '../store/selectors/metricSelectors';
import { useDeviceServices } from './useDeviceServices';

/** Reports each pressed reminder of an existing metric, including the one that launched the app. */
export function useReminderPress(onPress: (metricId: string) => void): void {
  const { notifications } = useDeviceServices();
  const store = useAppStore();

  const handlePress = useEffectEvent((metricId: string) => {
    if (selectMetric(store.getState(), metricId)) {
      onPress(metricId);
    }
  });

  useEffect(() => notifications.subscribeToPress(handlePress), [notifications]);
}
