import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls onPress instead of navigating when Android's back button is pressed on this screen. */
export function useBackPress(onPress: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onPress !== undefined;
  const handlePress = useEffectEvent(() => onPress?.());

  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handlePress();
        return true;
      });
      return () => subscription.remove();
    }
  }, [isEnabled]);
}
