import times from 'lodash/times';
import { searchHistories } from '../../../src/analytics/timeline/searchHistories';
import { scheduleSteps } from '../../../src/utils/steps';
import { buildHistory } from '../../../test/history';

const histories = [
  buildHistory({
    metric: { name: 'Café visits' },
    entries: [{ value1: 1 }, { value1: 2, note: 'Lemon cake' }],
  }),
  buildHistory({
    metric: { name: 'Water' },
    entries: [
      { value1: 3, note: 'With lemon' },
      { value1: 4, note: 'After crème brûlée (2)' },
    ],
  }),
];

async function searchValues(query) {
  const results = await new Promise(resolve =>
    scheduleSteps(searchHistories(histories, query), resolve),
  );
  return results.flatMap(({ entries }) => entries.map(({ value1 }) => value1));
}

describe('searchHistories', () => {
  it('matches notes regardless of case', async () => {
    expect(await searchValues('LEMON')).toEqual([2, 3]);
  });

  it('matches notes regardless of accents', async () => {
    expect(await searchValues('brulee')).toEqual([4]);
  });

  it('matches every entry of a metric by its name', async () => {
    expect(await searchValues('cafe')).toEqual([1, 2]);
  });

  it('requires each word, in the name or in the note', async () => {
    expect(await searchValues(' lemon  water ')).toEqual([3]);
  });

  it('treats punctuation as literal text', async () => {
    expect(await searchValues('(2')).toEqual([4]);
  });

  it('returns no entries for a query without a match', async () => {
    expect(await searchValues('zeppelin')).toEqual([]);
  });

  it('yields after every 100 entries', () => {
    const history = buildHistory({ entries: times(1000, () => ({ note: 'Tea' })) });

    expect(Array.from(searchHistories([history], 'zeppelin'))).toHaveLength(10);
  });
});
