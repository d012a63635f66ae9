import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 820;

/** True when the form and the number pad fit only with minimal spacing. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
