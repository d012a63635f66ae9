import { darkTheme, lightTheme } from '../src/theme';

const PAGE_TEXT_COLORS = ['text', 'textSecondary', 'primary', 'success', 'error', 'streak'];

const TEXT_COLORS_BY_BACKGROUND = {
  background: PAGE_TEXT_COLORS,
  surface: PAGE_TEXT_COLORS,
  surfaceVariant: ['text', 'textOnVariant', 'primary'],
  surfaceSelected: ['primary'],
  primaryContainer: ['text', 'textOnVariant', 'primary'],
  errorContainer: ['text', 'primary'],
  primary: ['onPrimary'],
  error: ['onPrimary'],
  inverseSurface: ['onInverseSurface', 'inversePrimary'],
};

const COLOR_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
  textColors.map(textColor => [textColor, background]),
);

// Relative luminance and contrast ratio as defined by WCAG 2.
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(digits => parseInt(digits, 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  it.each(COLOR_PAIRS)('gives %s on %s a contrast of at least 4.5:1', (textColor, background) => {
    expect(computeContrastRatio(colors[textColor], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
