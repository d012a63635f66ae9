import { useWindowDimensions } from 'react-native';
import { maxFontScales, type TextVariant } from '../theme';

/** Returns the factor by which the system font size scales text of variant. */
export function useFontScale(variant: TextVariant): number {
  return Math.min(useWindowDimensions().fontScale, maxFontScales[variant]);
}
