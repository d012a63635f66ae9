import {
  selectCalendar,
  selectMetricSummary,
} from '../../../src/store/selectors/analyticsSelectors';
import { clockUpdated, localeUpdated, selectLocale } from '../../../src/store/slices/deviceSlice';
import { createEntry } from '../../../src/store/thunks/entryThunks';
import { buildMetric, TEST_NOW } from '../../../test/builders';
import { loadTestStore } from '../../../test/testStore';

const [water, steps] = [buildMetric(), buildMetric({ name: 'Steps' })];
let store;

beforeEach(async () => {
  store = await loadTestStore({ records: { metrics: [water, steps] } });
  store.dispatch(clockUpdated(Date.parse(TEST_NOW)));
});

describe('selectCalendar', () => {
  it('returns the same object for the rest of the day', () => {
    const calendar = selectCalendar(store.getState());
    store.dispatch(clockUpdated(Date.parse('2026-06-30T23:59:00Z')));

    expect(selectCalendar(store.getState())).toBe(calendar);
  });

  it('advances at the day boundary', () => {
    const { today } = selectCalendar(store.getState());
    store.dispatch(clockUpdated(Date.parse('2026-07-01T00:00:00Z')));

    expect(selectCalendar(store.getState()).today).toBe(today + 1);
  });

  it('returns a new object after a time zone change', () => {
    const calendar = selectCalendar(store.getState());
    store.dispatch(localeUpdated({ ...selectLocale(store.getState()), timeZone: 'Europe/Berlin' }));

    expect(selectCalendar(store.getState())).not.toBe(calendar);
  });
});

it('recomputes only the summary of the metric that got an entry', () => {
  const stepsSummary = selectMetricSummary(store.getState(), steps.id);
  store.dispatch(createEntry(water.id, { timestamp: TEST_NOW, value1: 1 }));

  expect(selectMetricSummary(store.getState(), water.id).entryCount).toBe(1);
  expect(selectMetricSummary(store.getState(), steps.id)).toBe(stepsSummary);
});
