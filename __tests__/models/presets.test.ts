import omit from 'lodash/omit';
import uniq from 'lodash/uniq';
import { hasSelectableAggregate } from '../../src/models/measurement';
import { CATEGORIES } from '../../src/models/metric';
import { validateMetric } from '../../src/models/metricSchema';
import { findPreset, PRESETS, suggestAggregate } from '../../src/models/presets/catalog';
import { KEYWORDS_BY_PRESET_ID } from '../../src/models/presets/keywords';

describe('PRESETS', () => {
  it('has at least 120 presets', () => {
    expect(PRESETS.length).toBeGreaterThanOrEqual(120);
  });

  it('starts with the Mood rating', () => {
    expect(PRESETS[0]).toMatchObject({ id: 'mood', name: 'Mood', kind: 'rating' });
  });

  it('covers the categories in order', () => {
    expect(uniq(PRESETS.map(preset => preset.category))).toEqual(CATEGORIES);
  });

  it.each(['id', 'name'])('has no duplicate %s', field => {
    const values = PRESETS.map(preset => preset[field]);

    expect(values).toEqual(uniq(values));
  });

  it('holds only valid metric fields', () => {
    const violations = PRESETS.flatMap(preset =>
      Object.keys(validateMetric(omit(preset, 'id'))).map(field => `${preset.id}.${field}`),
    );

    expect(violations).toEqual([]);
  });

  it('has a preset for each id that has keywords', () => {
    expect(Object.keys(KEYWORDS_BY_PRESET_ID).filter(id => !findPreset(id))).toEqual([]);
  });

  it('sets aggregate exactly where it is selectable', () => {
    expect(PRESETS.filter(preset => preset.aggregate)).toEqual(
      PRESETS.filter(preset => hasSelectableAggregate(preset.kind)),
    );
  });

  it('gives every boolean preset a goal, so that a No cannot extend its streak', () => {
    expect(PRESETS.filter(preset => preset.kind === 'boolean' && !preset.goalValue)).toEqual([]);
  });
});

describe('findPreset', () => {
  it('finds a preset by id', () => {
    expect(findPreset('water')).toMatchObject({ category: 'Health', unit: 'ml', goalValue: 2000 });
  });

  it('returns undefined for an unknown id', () => {
    expect(findPreset('unknown')).toBeUndefined();
  });
});

describe('suggestAggregate', () => {
  it('matches a name without case or surrounding spaces', () => {
    expect(suggestAggregate({ name: ' WEIGHT ' })).toBe('avg');
  });

  it('matches the unit when no name matches', () => {
    expect(suggestAggregate({ name: 'Puppy', unit: 'KG' })).toBe('avg');
  });

  it('prefers the name to the unit', () => {
    expect(suggestAggregate({ name: 'Harvest', unit: 'kg' })).toBe('sum');
  });

  it('returns undefined when neither matches', () => {
    expect(suggestAggregate({ name: 'Puppy', unit: '' })).toBeUndefined();
  });
});
