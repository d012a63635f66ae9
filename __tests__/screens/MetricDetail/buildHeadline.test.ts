import { computeGoalProgress } from '../../../src/analytics/goals';
import { createFormatter } from '../../../src/i18n/formatter';
import { buildHeadline } from '../../../src/screens/MetricDetail/services/buildHeadline';
import { buildHistory } from '../../../test/history';
import { BRITISH_LOCALE } from '../../../test/locales';

const YESTERDAY = '2026-06-29T10:00:00.000Z';

function computeHeadline(metric, entries) {
  const history = buildHistory({ metric, entries });
  return buildHeadline(history, computeGoalProgress(history), createFormatter(BRITISH_LOCALE));
}

describe('buildHeadline', () => {
  it('leads with the total toward a goal', () => {
    expect(
      computeHeadline({ unit: 'ml', goalValue: 2000 }, [{ value1: 1000 }, { value1: 400 }]),
    ).toEqual({
      figure: '1,400',
      unit: 'of 2,000 ml today',
      caption: 'Last entry: 400 ml · 18:00',
    });
  });

  it('leads with the average of the period for an averaged metric', () => {
    const metric = { unit: 'kg', aggregate: 'avg', goalValue: 80, goalPeriod: 'week' };

    expect(computeHeadline(metric, [{ value1: 78 }, { value1: 79 }])).toMatchObject({
      figure: '78.5',
      unit: 'kg on average this week',
    });
  });

  it('leads with the last value while the period has no average', () => {
    expect(
      computeHeadline({ kind: 'rating', goalValue: 4 }, [{ timestamp: YESTERDAY, value1: 3 }]),
    ).toEqual({
      figure: '3',
      unit: '/ 5',
      caption: 'Last entry · Yesterday',
    });
  });

  it('omits a limit of 0', () => {
    const metric = { kind: 'event', goalValue: 0, goalDirection: 'atMost' };

    expect(computeHeadline(metric, [])).toEqual({ figure: '0', unit: 'times today' });
  });

  it.each([
    [1, 'Yes'],
    [0, 'Not yet'],
  ])('describes the boolean value %i toward a goal of 1 as "%s"', (value1, figure) => {
    expect(computeHeadline({ kind: 'boolean', goalValue: 1 }, [{ value1 }])).toMatchObject({
      figure,
      unit: 'today',
    });
  });

  it('shows both values of the last entry without a goal', () => {
    const metric = { unit: 'mmHg', value2Kind: 'number', value2Unit: 'mmHg' };

    expect(computeHeadline(metric, [{ value1: 128, value2: 95 }])).toMatchObject({
      figure: '128 / 95',
      unit: 'mmHg',
    });
  });

  it('leads with the day of the last event without a goal', () => {
    expect(computeHeadline({ kind: 'event' }, [{ timestamp: YESTERDAY }])).toEqual({
      figure: 'Yesterday',
      unit: '10:00',
      caption: 'Last entry',
    });
  });

  it('shows the entry count without a goal or an entry', () => {
    expect(computeHeadline({}, [])).toEqual({ figure: '0 entries' });
  });
});
