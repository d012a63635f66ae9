const lightColors = {
  background: '#f9fafb',
  surface: '#ffffff',
  surfaceVariant: '#f3f4f6',
  surfaceSelected: '#ffffff',
  border: '#e5e7eb',
  borderStrong: '#d1d5db',
  text: '#111827',
  textSecondary: '#6b7280',
  /** Replaces textSecondary on surfaceVariant and primaryContainer, for a contrast of 4.5:1. */
  textOnVariant: '#4b5563',
  accent: '#6366f1',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  primaryContainer: '#eef2ff',
  success: '#047857',
  error: '#dc2626',
  errorContainer: '#fef2f2',
  streak: '#c2410c',
  inverseSurface: '#1f2937',
  onInverseSurface: '#f9fafb',
  inversePrimary: '#a5b4fc',
  switchThumb: '#ffffff',
  backdrop: '#030712',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#0b0f19',
  surface: '#151b2a',
  surfaceVariant: '#1f2738',
  surfaceSelected: '#333d56',
  border: '#283145',
  borderStrong: '#3d4863',
  text: '#f3f4f6',
  textSecondary: '#9ca3af',
  textOnVariant: '#9ca3af',
  accent: '#818cf8',
  primary: '#a5b4fc',
  onPrimary: '#111827',
  primaryContainer: '#232a4d',
  success: '#34d399',
  error: '#f87171',
  errorContainer: '#33191f',
  streak: '#fb923c',
  inverseSurface: '#f3f4f6',
  onInverseSurface: '#111827',
  inversePrimary: '#4f46e5',
  switchThumb: '#ffffff',
  backdrop: '#000000',
};

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof fonts;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 64, lineHeight: 76, letterSpacing: -1.5 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  /** Nested in larger text. It has no lineHeight, which would override the parent's. */
  inlineUnit: { fontFamily: fonts.medium, fontSize: 14, letterSpacing: 0 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18, letterSpacing: 0 },
  controlSmall: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 15, letterSpacing: -0.1 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Limits of the system font scale. Large text and text in fixed-width controls grow less. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1,
  title: 1.3,
  heading: 1.5,
  subheading: 1.7,
  body: 2,
  bodySmall: 2,
  inlineUnit: 1.5,
  caption: 2,
  label: 2,
  control: 1.3,
  controlSmall: 1.2,
};

const dimensions = {
  spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { field: 8, card: 12, sheet: 20, pill: 999 },
  size: {
    touchTarget: 44,
    control: 48,
    row: 56,
    progressBar: 6,
    iconSmall: 16,
    iconMedium: 20,
    icon: 22,
    iconLarge: 24,
  },
  opacity: { pressed: 0.6, disabled: 0.4 },
  borderWidth: 1,
  animationDurationMs: 200,
};

export const lightTheme = { isDark: false, colors: lightColors, ...dimensions };

export type Theme = typeof lightTheme;

export const darkTheme: Theme = { isDark: true, colors: darkColors, ...dimensions };

/** hexColor: #rrggbb. opacity: 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
