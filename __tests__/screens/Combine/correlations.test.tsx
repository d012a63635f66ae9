import { act, fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { SeededRandom } from '../../../dev/demo/random';
import { createEntry } from '../../../src/store/thunks/entryThunks';
import { renderCombineScreen } from '../../../test/combineScreen';
import { buildDailyMetric, toRecordSet } from '../../../test/correlations';
import { advanceTime, renderApp } from '../../../test/renderApp';

const random = new SeededRandom(1);
const DAY_FLAGS = [...times(59, () => random.nextBoolean(0.4)), true];

/** Builds a metric with flaggedValue on the days of DAY_FLAGS and otherValue on the others. */
function buildFlagMetric(fields, flaggedValue, otherValue) {
  return buildDailyMetric(
    fields,
    DAY_FLAGS.map(isFlagged => (isFlagged ? flaggedValue : otherValue)),
  );
}

function buildConstantRecords(...dayCounts) {
  return toRecordSet(
    dayCounts.map(dayCount => buildDailyMetric({ kind: 'rating' }, Array(dayCount).fill(3))),
  );
}

const running = buildFlagMetric({ name: 'Running' }, 5, undefined);
const mood = buildFlagMetric({ name: 'Mood', kind: 'rating' }, 4, 3);
const sleep = buildFlagMetric({ name: 'Sleep', kind: 'duration' }, 28800, 21600);
const headache = buildFlagMetric({ name: 'Headache', kind: 'boolean' }, 0, 1);

describe('patterns', () => {
  it.each([
    ['Mood is higher on Running days', '4 against 3, over 60 days', [running, mood]],
    [
      'More Sleep goes with higher Mood',
      '4 when Sleep is above 6h, otherwise 3, over 60 days',
      [sleep, mood],
    ],
    [
      'Headache is less likely on Running days',
      '0% against 100%, over 60 days',
      [running, headache],
    ],
  ])('lists "%s" with its figures', async (title, figures, metricRecords) => {
    await renderCombineScreen(toRecordSet(metricRecords));

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(figures)).toBeOnTheScreen();
  });

  it('opens a bar chart of the days with and without an occurrence', async () => {
    const { pressButton } = await renderCombineScreen(toRecordSet([running, mood]));

    await pressButton(/^Mood is higher/);

    expect(
      screen.getByLabelText(/^Running days: 4 over \d+ days\. Other days: 3 over/),
    ).toBeOnTheScreen();
  });

  it('opens a scatter plot of two amounts', async () => {
    const { pressButton } = await renderCombineScreen(toRecordSet([sleep, mood]));

    await pressButton(/^More Sleep/);

    expect(screen.getByLabelText(/^Scatter chart of 60 days\. Sleep: 6h–8h\./)).toBeOnTheScreen();
  });

  it('shows progress until the search ends', async () => {
    await renderApp({ records: toRecordSet([running, mood]) });

    fireEvent.press(screen.getByRole('tab', { name: 'Combine' }));

    expect(screen.getByText('Looking for patterns…')).toBeOnTheScreen();
  });

  it('says how many more days are needed', async () => {
    await renderCombineScreen(buildConstantRecords(40, 12));

    expect(screen.getByText('18 more days to go')).toBeOnTheScreen();
  });

  it('says when enough days show no pattern', async () => {
    await renderCombineScreen(buildConstantRecords(40, 40));

    expect(screen.getByText('No clear patterns yet')).toBeOnTheScreen();
  });

  it('includes an entry that was added on another tab', async () => {
    const records = buildConstantRecords(40, 12);
    const { user, store } = await renderCombineScreen(records);
    await user.press(screen.getByRole('tab', { name: 'Metrics' }));
    const fields = { timestamp: '2026-06-01T10:00:00.000Z', value1: 3 };
    await act(async () => store.dispatch(createEntry(records.metrics[1].id, fields)));

    await user.press(screen.getByRole('tab', { name: 'Combine' }));
    await advanceTime(0);

    expect(screen.getByText('17 more days to go')).toBeOnTheScreen();
  });
});
