import { createContext, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** Registers the focused field and returns the function that unregisters it. */
export const FocusedFieldContext = createContext<((field: View | null) => () => void) | undefined>(
  undefined,
);

/** Returns the ref for a view that KeyboardAwareScrollView keeps visible while isFocused is true. */
export function useFocusedField(isFocused: boolean) {
  const fieldRef = useRef<View>(null);
  const registerField = useContext(FocusedFieldContext);
  useEffect(
    () => (isFocused ? registerField?.(fieldRef.current) : undefined),
    [isFocused, registerField],
  );
  return fieldRef;
}
