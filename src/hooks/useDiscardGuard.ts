import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useSheet, type SheetState } from './useSheet';

export interface DiscardGuard {
  sheet: SheetState;
  discardChanges(): void;
  /** Call it after a save or delete, before navigating away. */
  allowRemoval(): void;
}

/** Intercepts the close button, Android back and the iOS swipe while hasChanges is true. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const sheet = useSheet<NavigationAction>();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      sheet.open(data.action);
    }
  });

  return {
    sheet,
    discardChanges() {
      if (sheet.value) {
        navigation.dispatch(sheet.value);
      }
    },
    allowRemoval() {
      isRemovalAllowed.current = true;
    },
  };
}
