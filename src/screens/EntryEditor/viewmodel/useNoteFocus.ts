import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

export function useNoteFocus() {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  // Android's back button hides the keyboard without blurring the input.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  return {
    isFocused,
    inputProps: {
      ref: inputRef,
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
  };
}
