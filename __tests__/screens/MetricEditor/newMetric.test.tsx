import { act, fireEvent, screen, within } from '@testing-library/react-native';
import times from 'lodash/times';
import { selectMetrics } from '../../../src/store/selectors/metricSelectors';
import { buildMetric } from '../../../test/builders';
import { openMetricEditor, replaceText } from '../../../test/editors';
import { advanceTime } from '../../../test/renderApp';

describe('fields of a new metric', () => {
  it('saves the name and unit without surrounding spaces', async () => {
    const editor = await openMetricEditor();
    replaceText('Name', ' Tea ');
    replaceText('Unit', ' cups ');
    expect(await editor.saveMetric()).toMatchObject([
      { name: 'Tea', kind: 'number', unit: 'cups' },
    ]);
  });

  it('requires a name', async () => {
    const editor = await openMetricEditor({ name: '  ' });
    expect(await editor.saveMetric()).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });

  it('refuses a name of 61 characters without truncating it', async () => {
    const editor = await openMetricEditor({ name: 'n'.repeat(61) });
    expect(await editor.saveMetric()).toEqual([]);
    expect(screen.getByText('61/60')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Use 60 characters or fewer');
  });

  it('mentions that the name is in use', async () => {
    await openMetricEditor({ name: 'water' }, { records: { metrics: [buildMetric()] } });
    expect(screen.getByText('You already have a metric with this name.')).toBeOnTheScreen();
  });

  it('saves every field of a preset', async () => {
    const editor = await openMetricEditor({ presetId: 'sleep' });
    expect(await editor.saveMetric()).toMatchObject([
      {
        presetId: 'sleep',
        name: 'Sleep',
        category: 'Health',
        icon: 'weather-night',
        colour: '#8b5cf6',
        kind: 'duration',
        aggregate: 'sum',
        value2Name: 'Quality',
        value2Kind: 'rating',
        goalValue: 25200,
        goalDirection: 'atLeast',
        goalPeriod: 'day',
      },
    ]);
  });

  it('saves the selected colour', async () => {
    const editor = await openMetricEditor({ name: 'Tea' });
    await editor.selectOption('Teal');
    expect(await editor.saveMetric()).toMatchObject([{ colour: '#14b8a6' }]);
  });

  it('saves an icon found by the name of a preset that uses it', async () => {
    const editor = await openMetricEditor({ name: 'Naps' });
    await editor.pressButton('Change icon');
    replaceText('Search icons', 'sleep');
    await editor.selectOption('weather night');
    await advanceTime(500);
    expect(await editor.saveMetric()).toMatchObject([{ icon: 'weather-night' }]);
  });

  it.each([
    [' Pets ', 'Pets'],
    ['finance', 'Finance'],
  ])('saves the custom category "%s" as "%s"', async (text, category) => {
    const editor = await openMetricEditor({ name: 'Vet' });
    await editor.selectOption('Your own');
    replaceText('Category name', text);
    expect(await editor.saveMetric()).toMatchObject([{ category }]);
  });

  it('applies the preset that the typed name matches', async () => {
    const editor = await openMetricEditor();
    replaceText('Name', 'sleep ');
    await editor.pressButton(/Use the Sleep preset/);
    expect(await editor.saveMetric()).toMatchObject([
      { name: 'Sleep', kind: 'duration', presetId: 'sleep' },
    ]);
  });

  it('suggests the aggregate of a preset with the same name', async () => {
    const editor = await openMetricEditor();
    replaceText('Name', 'Weight');
    expect(await editor.saveMetric()).toMatchObject([{ aggregate: 'avg' }]);
  });

  it('prefers the selected aggregate to the suggestion', async () => {
    const editor = await openMetricEditor();
    await editor.selectOption('Add up');
    replaceText('Name', 'Weight');
    expect(await editor.saveMetric()).toMatchObject([{ aggregate: 'sum' }]);
  });

  it('saves the day attribution of a duration', async () => {
    const editor = await openMetricEditor({ name: 'Night shift' });
    await editor.selectOption('Duration');
    await editor.selectOption('Start day');
    expect(await editor.saveMetric()).toMatchObject([{ dayAttribution: 'start' }]);
  });

  it('omits the unit of a kind that has none', async () => {
    const editor = await openMetricEditor({ presetId: 'water' });
    await editor.selectOption('Event');
    const [metric] = await editor.saveMetric();
    expect(metric).not.toHaveProperty('unit');
  });

  it('saves the label and unit of a second measurement', async () => {
    const editor = await openMetricEditor({ name: 'Fuel' });
    await editor.toggleSwitch(/Second measurement/);
    replaceText('Label of the second measurement', 'Cost');
    replaceText('Unit of the second measurement', '€');
    expect(await editor.saveMetric()).toMatchObject([
      { value2Kind: 'number', value2Name: 'Cost', value2Unit: '€' },
    ]);
  });

  it('saves the kind of a second measurement', async () => {
    const editor = await openMetricEditor({ name: 'Run' });
    await editor.toggleSwitch(/Second measurement/);
    const kindSelector = within(screen.getByLabelText('Type of the second measurement'));
    await editor.user.press(kindSelector.getByRole('radio', { name: 'Rating' }));
    expect(await editor.saveMetric()).toMatchObject([{ kind: 'number', value2Kind: 'rating' }]);
  });
});

describe('saving a new metric', () => {
  it('opens Metric Detail, from which Back leads to the home screen', async () => {
    const editor = await openMetricEditor();
    replaceText('Name', 'Tea');
    await editor.saveMetric();
    await editor.pressButton('Back');
    expect(screen.getByRole('button', { name: 'Add entry to Tea' })).toBeOnTheScreen();
  });

  it('creates one metric for a double press', async () => {
    const { store } = await openMetricEditor({ name: 'Tea' });
    const saveButton = screen.getByRole('button', { name: 'Save metric' });
    await act(async () => times(2, () => fireEvent.press(saveButton)));
    expect(selectMetrics(store.getState())).toHaveLength(1);
  });

  it('announces and enforces the metric limit', async () => {
    const metrics = times(200, () => buildMetric({ archived: true }));
    const editor = await openMetricEditor({ name: 'Tea' }, { records: { metrics } });
    expect(screen.getByRole('alert')).toHaveTextContent(/holds up to 200 metrics/);
    expect(await editor.saveMetric()).toHaveLength(200);
  });
});

describe('closing the editor', () => {
  it('saves nothing from an unchanged preset', async () => {
    const editor = await openMetricEditor({ presetId: 'mood' });
    await editor.pressButton('Close');
    expect(screen.getByText('No metrics yet')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    const editor = await openMetricEditor();
    replaceText('Name', 'Tea');
    await editor.pressButton('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
