import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fonts, type Theme } from '../theme';

// The family carries the weight; any other fontWeight makes Android synthesize one.
const PAPER_FONTS = configureFonts({
  config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textOnVariant,
      inverseOnSurface: colors.onInverseSurface,
      outlineVariant: colors.border,
    },
  };
}
