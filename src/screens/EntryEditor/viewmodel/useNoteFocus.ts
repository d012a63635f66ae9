import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, type ScrollView, type TextInput } from 'react-native';

/** Tracks whether the note has the keyboard, and keeps the note, the form's last field, above it. */
export function useNoteFocus(scrollViewRef: RefObject<ScrollView | null>) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => scrollViewRef.current?.scrollToEnd()),
      // Android's back button hides the keyboard without blurring the input.
      Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur()),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [isFocused, scrollViewRef]);

  return {
    isFocused,
    inputProps: {
      ref: inputRef,
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
  };
}
