import { screen } from '@testing-library/react-native';
import { renderCombineScreen } from '../../../test/combineScreen';
import { buildDailyMetric, toRecordSet } from '../../../test/correlations';

/** Both value lists end yesterday. */
function renderDistances(runningValues, cyclingValues) {
  return renderCombineScreen(
    toRecordSet([
      buildDailyMetric({ name: 'Running', unit: 'km', order: 0 }, runningValues),
      buildDailyMetric({ name: 'Cycling', unit: 'km', order: 1 }, cyclingValues),
    ]),
  );
}

describe('overlay', () => {
  it('lists the average of each metric', async () => {
    await renderDistances([4, 8], [10, 20]);

    expect(screen.getByLabelText('Running, 4 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cycling, 10 km')).toBeOnTheScreen();
  });

  it('keeps the cents of an average', async () => {
    await renderCombineScreen(
      toRecordSet([
        buildDailyMetric({ name: 'Groceries', unit: '€', order: 0 }, [200, 164.3]),
        buildDailyMetric({ name: 'Travel', unit: '€', order: 1 }, [3]),
      ]),
    );

    expect(screen.getByLabelText('Groceries, 121.43 €')).toBeOnTheScreen();
  });

  it('states totals while no week has been tracked in full', async () => {
    const { selectOption } = await renderDistances([8], [20]);

    await selectOption('Week');

    expect(screen.getByLabelText('Running, 8 km in total')).toBeOnTheScreen();
  });

  it('names the axis of each of two units', async () => {
    await renderCombineScreen(
      toRecordSet([
        buildDailyMetric({ name: 'Water', unit: 'ml', order: 0 }, [500]),
        buildDailyMetric({ name: 'Mood', kind: 'rating', order: 1 }, [4]),
      ]),
    );

    expect(screen.getByText('Water · left axis')).toBeOnTheScreen();
    expect(screen.getByText('Mood · right axis')).toBeOnTheScreen();
  });

  it('shows a dash for a metric without entries', async () => {
    await renderDistances([], [10]);

    expect(screen.getByLabelText('Running, —')).toBeOnTheScreen();
  });

  it('shows the empty state when no metric has entries', async () => {
    await renderDistances([], []);

    expect(screen.getByText('No entries in this range')).toBeOnTheScreen();
  });
});

describe('sum and difference', () => {
  it.each([
    ['Sum', 'Running + Cycling · 30 days', '14 km a day on average'],
    ['Difference', 'Running − Cycling · 30 days', '-6 km a day on average'],
  ])('shows the average of the %s', async (operation, title, headline) => {
    const { selectOption } = await renderDistances([4, 8], [10, 20]);

    await selectOption(operation);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(headline)).toBeOnTheScreen();
  });

  it('reverses a difference', async () => {
    const { selectOption, pressButton } = await renderDistances([4, 8], [10, 20]);
    await selectOption('Difference');

    await pressButton('Change the order');

    expect(screen.getByText('6 km a day on average')).toBeOnTheScreen();
  });
});

describe('A against B', () => {
  it('shows the correlation from 10 paired days', async () => {
    const { selectOption } = await renderDistances(
      [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
      [2, 1, 4, 3, 6, 5, 8, 7, 10, 9],
    );

    await selectOption('A against B');

    expect(screen.getByText('0.94 correlation over 10 days')).toBeOnTheScreen();
  });

  it('says how many days a trend needs', async () => {
    const { selectOption } = await renderDistances([4, 8], [10, 20]);

    await selectOption('A against B');

    expect(screen.getByText('A trend needs 10 days with values that differ')).toBeOnTheScreen();
  });

  it('says when the metrics share no day', async () => {
    const { selectOption } = await renderDistances([4, undefined], [undefined, 20]);

    await selectOption('A against B');

    expect(screen.getByText('Nothing to pair up in this range')).toBeOnTheScreen();
  });
});
