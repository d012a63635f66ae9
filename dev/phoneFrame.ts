import { Dimensions } from 'react-native';

const DEFAULT_FONT_SIZE = 16;

function updateWindowDimensions() {
  Object.assign(Dimensions.get('window'), {
    width: document.body.clientWidth,
    height: document.body.clientHeight,
    fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
  });
}

/** Makes Dimensions report the phone frame and the root font scale instead of the browser window. */
export function trackPhoneFrame(): void {
  updateWindowDimensions();
  Dimensions.addEventListener('change', updateWindowDimensions);
}
