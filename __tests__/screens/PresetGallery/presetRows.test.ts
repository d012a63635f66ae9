import { getColumnCount } from '../../../src/screens/PresetGallery/services/presetRows';

describe('getColumnCount', () => {
  it.each([
    [320, 1, 2],
    [430, 1, 2],
    [430, 0.85, 2],
    [320, 1.3, 1],
    [430, 2, 1],
  ])('at width %i and font scale %p returns %i', (windowWidth, fontScale, expectedCount) => {
    expect(getColumnCount(windowWidth, fontScale)).toBe(expectedCount);
  });
});
