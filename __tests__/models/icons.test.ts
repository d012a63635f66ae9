import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import uniq from 'lodash/uniq';
import { getMetricIcon, METRIC_ICONS } from '../../src/models/icons';

describe('METRIC_ICONS', () => {
  it('lists only glyphs of the font', () => {
    expect(METRIC_ICONS.filter(name => !(name in glyphMap))).toEqual([]);
  });

  it('has no duplicate', () => {
    expect(METRIC_ICONS).toEqual(uniq(METRIC_ICONS));
  });
});

describe('getMetricIcon', () => {
  it('returns the stored icon', () => {
    expect(getMetricIcon({ kind: 'number', icon: 'run' })).toBe('run');
  });

  it.each([undefined, 'unknown-icon'])('returns the default for the kind when icon is %p', icon => {
    expect(getMetricIcon({ kind: 'duration', icon })).toBe('timer-outline');
  });
});
