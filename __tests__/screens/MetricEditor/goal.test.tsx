import { screen } from '@testing-library/react-native';
import { openMetricEditor, replaceText } from '../../../test/editors';

describe('goal of a new metric', () => {
  it('saves its direction, value and period', async () => {
    const editor = await openMetricEditor({ name: 'Taxis' });
    await editor.toggleSwitch(/Set a goal/);
    await editor.selectOption('At most');
    replaceText('Goal value', '72,5');
    await editor.selectOption('Month');
    expect(await editor.saveMetric()).toMatchObject([
      { goalValue: 72.5, goalDirection: 'atMost', goalPeriod: 'month' },
    ]);
  });

  it('is described in a sentence', async () => {
    await openMetricEditor({ presetId: 'water' });
    expect(screen.getByRole('switch', { name: 'At least 2,000 ml a day' })).toBeChecked();
  });

  it('suggests 0 for an event with direction atMost', async () => {
    const editor = await openMetricEditor({ name: 'Smoked' });
    await editor.selectOption('Event');
    await editor.toggleSwitch(/Set a goal/);
    await editor.selectOption('At most');
    expect(screen.getByText('Quitting a habit? Set the goal to 0.')).toBeOnTheScreen();
  });

  it('is stored in seconds for a duration', async () => {
    const editor = await openMetricEditor({ presetId: 'sleep' });
    replaceText('Goal minutes', '30');
    expect(await editor.saveMetric()).toMatchObject([{ goalValue: 27000 }]);
  });

  it('is at least 1 a day for a yes/no metric', async () => {
    const editor = await openMetricEditor({ name: 'Flossed' });
    await editor.selectOption('Yes/no');
    expect(await editor.saveMetric()).toMatchObject([
      { goalValue: 1, goalDirection: 'atLeast', goalPeriod: 'day' },
    ]);
  });

  it('does not carry over to another kind', async () => {
    const editor = await openMetricEditor({ presetId: 'water' });
    await editor.selectOption('Rating');
    const [metric] = await editor.saveMetric();
    expect(metric).not.toHaveProperty('goalValue');
  });

  it('returns when its kind is selected again', async () => {
    const editor = await openMetricEditor({ presetId: 'water' });
    await editor.selectOption('Rating');
    await editor.selectOption('Number');
    expect(screen.getByLabelText('Goal value')).toHaveDisplayValue('2000');
  });

  it.each([
    ['', 'Enter a goal, or turn it off'],
    ['2,000', '“2,000” could mean 2000 or 2. Type the one you mean.'],
  ])('refuses the value "%s"', async (text, message) => {
    const editor = await openMetricEditor({ presetId: 'water' });
    replaceText('Goal value', text);
    expect(await editor.saveMetric()).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});
