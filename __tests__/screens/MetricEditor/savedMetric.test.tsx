import { screen } from '@testing-library/react-native';
import type { Entry } from '../../../src/models/entry';
import type { Metric } from '../../../src/models/metric';
import { buildEntry, buildMetric } from '../../../test/builders';
import { openMetricEditor, replaceText } from '../../../test/editors';

const RECOUNT_NOTE = /Streaks will be recounted/;

function openSavedMetric(fields: Partial<Metric>, entryFields?: Partial<Entry>) {
  const metric = buildMetric(fields);
  const entries = entryFields ? [buildEntry({ ...entryFields, metricId: metric.id })] : [];
  return openMetricEditor({ metricId: metric.id }, { records: { metrics: [metric], entries } });
}

describe('editing a saved metric', () => {
  it('changes only the edited field', async () => {
    const metric = buildMetric({
      unit: 'ml',
      aggregate: 'avg',
      icon: 'cup-water',
      presetId: 'water',
      goalValue: 1.234,
      goalDirection: 'atMost',
      goalPeriod: 'week',
      reminders: [{ time: '08:00' }],
    });
    const editor = await openSavedMetric(metric);
    replaceText('Name', 'Tea');
    expect(await editor.saveMetric()).toEqual([
      { ...metric, name: 'Tea', updatedAt: expect.any(String) },
    ]);
  });

  it('returns to the previous screen', async () => {
    const editor = await openSavedMetric({});
    replaceText('Name', 'Tea');
    await editor.saveMetric();
    expect(screen.getByRole('button', { name: 'Add entry to Tea' })).toBeOnTheScreen();
  });

  it('does not apply the suggested aggregate', async () => {
    const editor = await openSavedMetric({ name: 'Weight' });
    expect(await editor.saveMetric()).toMatchObject([{ aggregate: 'sum' }]);
  });

  it('does not suggest a preset', async () => {
    await openSavedMetric({ name: 'Weight' });
    expect(screen.queryByText('Use the Weight preset')).not.toBeOnTheScreen();
  });

  it('does not add the default goal to a yes/no metric', async () => {
    const editor = await openSavedMetric({ kind: 'boolean' });
    const [metric] = await editor.saveMetric();
    expect(metric).not.toHaveProperty('goalValue');
  });

  it('removes a goal that is turned off', async () => {
    const editor = await openSavedMetric({ goalValue: 5 });
    await editor.toggleSwitch('At least 5 a day');
    const [metric] = await editor.saveMetric();
    expect(metric).not.toHaveProperty('goalValue');
  });

  it('changes the kind of a metric without entries', async () => {
    const editor = await openSavedMetric({});
    await editor.selectOption('Rating');
    expect(await editor.saveMetric()).toMatchObject([{ kind: 'rating' }]);
  });

  it('locks the kind, with the reason, once an entry exists', async () => {
    await openSavedMetric({}, { value1: 1 });
    expect(screen.getByRole('radio', { name: 'Rating' })).toBeDisabled();
    expect(screen.getByText(/Your entries use this type/)).toBeOnTheScreen();
  });

  it('does not lock a kind for which the entries are invalid', async () => {
    await openSavedMetric({ kind: 'boolean' }, { value1: 2500 });
    expect(screen.getByRole('radio', { name: 'Number' })).toBeEnabled();
  });

  it('locks the second measurement, with the reason, once an entry has value2', async () => {
    await openSavedMetric({ value2Kind: 'rating' }, { value1: 1, value2: 3 });
    expect(screen.getByRole('switch', { name: /Your entries use it/ })).toBeDisabled();
  });

  it('does not lock a second measurement that no entry uses', async () => {
    await openSavedMetric({ value2Kind: 'rating' }, { value1: 1 });
    expect(screen.getByRole('switch', { name: /Second measurement/ })).toBeEnabled();
  });

  it('says that streaks will be recounted once the goal changes', async () => {
    await openSavedMetric({ goalValue: 5 }, { value1: 1 });
    expect(screen.queryByText(RECOUNT_NOTE)).not.toBeOnTheScreen();
    replaceText('Goal value', '6');
    expect(screen.getByText(RECOUNT_NOTE)).toBeOnTheScreen();
  });
});
