import { createFormatter } from '../../../src/i18n/formatter';
import type { Metric } from '../../../src/models/metric';
import {
  buildGoalHint,
  buildLastEntryHint,
} from '../../../src/screens/EntryEditor/services/valueHint';
import { buildHistory } from '../../../test/history';
import { BRITISH_LOCALE } from '../../../test/locales';

const formatter = createFormatter(BRITISH_LOCALE);

/** The metric has one entry of 10 yesterday, on Monday 29 June. */
function buildHint(metric: Partial<Metric>, value: number | undefined, dayOffset = 0) {
  const history = buildHistory({ metric, valuesByDate: { '2026-06-29': 10 } });
  return buildGoalHint(history, history.calendar.today + dayOffset, value, formatter);
}

describe('buildGoalHint', () => {
  const weekly = { unit: 'km', goalValue: 20, goalPeriod: 'week' } as const;

  it('shows the total so far without a value', () => {
    expect(buildHint(weekly, undefined)).toMatchObject({
      text: '10 of 20 km so far this week',
      goalFraction: 0.5,
    });
  });

  it('reports the goal as met when the total reaches it', () => {
    expect(buildHint(weekly, 10)).toMatchObject({
      text: 'Brings this week to 20 of 20 km',
      isGoalMet: true,
    });
  });

  it('uses the period of a backdated entry', () => {
    expect(buildHint(weekly, 5, -7)?.text).toBe('Brings that week to 5 of 20 km');
  });

  it('does not report a total below an at-most goal as met', () => {
    expect(buildHint({ ...weekly, goalDirection: 'atMost' }, 5)).toMatchObject({
      text: 'Brings this week to 15 of max. 20 km',
      isGoalMet: false,
    });
  });

  it('shows the overrun of an at-most goal', () => {
    expect(buildHint({ ...weekly, goalDirection: 'atMost' }, 14)?.text).toBe(
      'Brings this week to 24 · 4 km over',
    );
  });

  it.each([
    [2, 'Meets your goal for this week'],
    [1, 'Your goal for this week is already met'],
  ])('describes the second event under a goal of %i', (goalValue, expected) => {
    expect(buildHint({ kind: 'event', goalValue, goalPeriod: 'week' }, 1)?.text).toBe(expected);
  });

  it('shows the average when aggregate is avg', () => {
    expect(buildHint({ ...weekly, aggregate: 'avg' }, 5)?.text).toBe(
      'Makes this week’s average 7.5 · goal 20 km',
    );
  });

  it('names the goal that a single entry meets', () => {
    expect(buildHint({ kind: 'duration', goalValue: 25200 }, 27600)?.text).toBe(
      'Meets your 7h goal',
    );
  });

  it('names the goal that a single entry misses when aggregate is avg', () => {
    const weight = {
      unit: 'kg',
      aggregate: 'avg',
      goalValue: 77,
      goalDirection: 'atMost',
    } as const;
    expect(buildHint(weight, 78.4)?.text).toBe('Above your 77 kg goal');
  });

  it('returns undefined for a goal of at most 0', () => {
    expect(buildHint({ kind: 'event', goalValue: 0, goalDirection: 'atMost' }, 1)).toBeUndefined();
  });

  it('returns undefined without a goal', () => {
    expect(buildHint({}, 5)).toBeUndefined();
  });
});

describe('buildLastEntryHint', () => {
  it('shows the last value and its day', () => {
    const history = buildHistory({ metric: { unit: 'kg' }, valuesByDate: { '2026-06-29': 78.4 } });
    expect(buildLastEntryHint(history, formatter).text).toBe('Last: 78.4 kg · Yesterday');
  });
});
