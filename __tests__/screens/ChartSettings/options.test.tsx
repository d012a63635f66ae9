import { screen } from '@testing-library/react-native';
import { assignRecentDates } from '../../../test/chartData';
import { getPreviewPlot, queryPreview, renderChartSettings } from '../../../test/chartScreens';

describe('Chart Settings options', () => {
  it('acceptance 6: changes the bar from 12 to 4 when the aggregate becomes average', async () => {
    const entries = [{ value1: 2 }, { value1: 4 }, { value1: 6 }];
    const { pressControl } = await renderChartSettings({ type: 'bar' }, { entries });
    expect(getPreviewPlot()).toHaveAccessibleName('Bar chart. Today: 12.');

    await pressControl('radio', 'Average');
    expect(getPreviewPlot()).toHaveAccessibleName('Bar chart. Today: 4.');
  });

  it('acceptance 7: plots 1, 3, 6 for daily values 1, 2, 3 with accumulate on', async () => {
    const valuesByDate = assignRecentDates([1, 2, 3]);
    const { pressControl } = await renderChartSettings({ type: 'line' }, { valuesByDate });
    await pressControl('switch', /^Accumulate/);
    expect(getPreviewPlot()).toHaveAccessibleName(
      'Line chart. Sun 28 Jun: 1; Yesterday: 3; Today: 6.',
    );
  });

  it('plots the signed change from the day before with difference on', async () => {
    const valuesByDate = assignRecentDates([5, 8, 6]);
    const { pressControl } = await renderChartSettings({ range: 'all' }, { valuesByDate });
    await pressControl('switch', /^Difference/);
    expect(getPreviewPlot()).toHaveAccessibleName('Bar chart. Yesterday: +3; Today: -2.');
  });

  it('groups by month', async () => {
    const valuesByDate = { '2026-05-31': 1, '2026-06-01': 2, '2026-06-02': 3 };
    const { pressControl } = await renderChartSettings({ range: 'all' }, { valuesByDate });
    await pressControl('radio', 'Month');
    expect(getPreviewPlot()).toHaveAccessibleName(
      'Bar chart. May 2026: 1 (partial); June 2026: 5.',
    );
  });

  it('plots value 2 with the aggregate of its kind', async () => {
    const metric = { value2Kind: 'rating', value2Name: 'Taste' } as const;
    const entries = [3, 4].map(value2 => ({ value1: 250, value2 }));
    const { pressControl } = await renderChartSettings({}, { metric, entries });
    await pressControl('radio', 'Taste');
    expect(getPreviewPlot()).toHaveAccessibleName('Bar chart. Today: 3.5 / 5.');
  });

  it('names both series of the negative view', async () => {
    const valuesByDate = { '2026-05-20': 4, '2026-06-30': 5 };
    const { pressControl } = await renderChartSettings({ type: 'days' }, { valuesByDate });
    await pressControl('switch', /^Negative view/);
    expect(queryPreview().getByText('Last 30 days')).toBeOnTheScreen();
    expect(queryPreview().getByText('30 days before')).toBeOnTheScreen();
  });

  it('disables the negative view of a bar chart with the reason', async () => {
    await renderChartSettings({ type: 'bar' });
    expect(screen.getByRole('switch', { name: /^Negative view/ })).toBeDisabled();
    expect(screen.getByText('For Hours and Days charts')).toBeOnTheScreen();
  });

  it('disables parameter-value without a second measurement, with the reason', async () => {
    await renderChartSettings({});
    expect(screen.getByRole('radio', { name: 'X–Y' })).toBeDisabled();
    expect(screen.getByText('X–Y needs a second measurement.')).toBeOnTheScreen();
  });

  it.each([
    [6, 'Fewer bins', '5 bins'],
    [29, 'More bins', '30 bins'],
  ])('from %d bins stops "%s" at %s', async (binCount, name, expectedText) => {
    const { pressControl } = await renderChartSettings({ type: 'histogram', binCount });
    await pressControl('button', name);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('ungroups a rating when the type becomes pie', async () => {
    const { pressControl } = await renderChartSettings({}, { metric: { kind: 'rating' } });
    await pressControl('radio', 'Pie');
    expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
  });

  it('averages a rating when a saved frequency chart becomes a line', async () => {
    const chart = { type: 'dayFrequency', aggregate: 'sum' } as const;
    const { pressControl } = await renderChartSettings(chart, { metric: { kind: 'rating' } });
    await pressControl('radio', 'Line');
    expect(screen.getByRole('radio', { name: 'Average' })).toBeChecked();
  });

  it('keeps a selected grouping when the type changes', async () => {
    const { pressControl } = await renderChartSettings({});
    await pressControl('radio', 'Month');
    await pressControl('radio', 'Pie');
    expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
  });
});
