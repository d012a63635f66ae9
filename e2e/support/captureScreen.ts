import type { Page } from '@playwright/test';
import path from 'node:path';
import {
  darkTheme,
  lightTheme,
  maxFontScales,
  textVariants,
  type TextVariant,
} from '../../src/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 350;

const CONFIGURATIONS = [
  { name: 'narrow', colorScheme: 'light', width: 320, height: 640 },
  { name: 'wide', colorScheme: 'dark', width: 430, height: 932 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'light', colorScheme: 'light', width: 390, height: 844 },
] as const;

const FONT_SCALES = Object.entries(textVariants).map(([variant, style]) => ({
  fontSize: `${style.fontSize}px`,
  lineHeight: 'lineHeight' in style ? `${style.lineHeight}px` : undefined,
  scale: maxFontScales[variant as TextVariant],
}));

/** Emulates a system font size of 200%, which react-native-web ignores. Runs in the page. */
function enlargeText(fontScales: typeof FONT_SCALES): Animation[] {
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span')]
    .map(element => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => fontFamily.startsWith('Inter'));
  return texts.map(({ element, fontSize, lineHeight }) => {
    const candidates = fontScales.filter(variant => variant.fontSize === fontSize);
    const { scale = 1 } =
      candidates.find(variant => variant.lineHeight === lineHeight) ??
      candidates.find(variant => !variant.lineHeight) ??
      candidates[0] ??
      {};
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `calc(${length} * ${scale})`;
    return element.animate(
      { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
      { fill: 'forwards' },
    );
  });
}

/** Waits for the theme's background, because the app applies a theme in a deferred render. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const { colors } = colorScheme === 'dark' ? darkTheme : lightTheme;
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(hexColor => {
    // A style declaration converts the colour to the form that getComputedStyle returns.
    const { style } = document.createElement('div');
    style.color = hexColor;
    const views = [...document.querySelectorAll('#root div')];
    return views.some(view => getComputedStyle(view).backgroundColor === style.color);
  }, colors.background);
}

async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(scale => {
    document.documentElement.style.fontSize = `${scale}em`;
    visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

/** Saves the current state in each configuration. height overrides theirs, to show a long screen. */
export async function captureScreen(
  page: Page,
  screenName: string,
  options: { height?: number } = {},
): Promise<void> {
  for (const { name, colorScheme, width, height } of CONFIGURATIONS) {
    await setColorScheme(page, colorScheme);
    await page.setViewportSize({ width, height: options.height ?? height });
    await saveScreenshot(page, `${screenName}.${name}`);
  }
  await setFontScale(page, 2);
  const overrides = await page.evaluateHandle(enlargeText, FONT_SCALES);
  await saveScreenshot(page, `${screenName}.largeText`);
  await overrides.evaluate(animations => animations.forEach(animation => animation.cancel()));
  await setFontScale(page, 1);
}
