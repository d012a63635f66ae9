import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const PLOT_HEIGHTS = { short: 112, tall: 144 };
const MIN_TALL_WINDOW_HEIGHT = 720;

export function usePreviewSize() {
  const { height } = useWindowDimensions();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    // Only iOS emits keyboardWillShow, which collapses the preview before the keyboard moves.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return {
    plotHeight: height < MIN_TALL_WINDOW_HEIGHT ? PLOT_HEIGHTS.short : PLOT_HEIGHTS.tall,
    // The plot and the keyboard together leave no room for the focused field.
    isCollapsed: isKeyboardVisible,
  };
}
