import { screen } from '@testing-library/react-native';
import { getPreviewPlot, renderChartSettings, UPDATE_DELAY_MS } from '../../../test/chartScreens';
import { pickDate } from '../../../test/deviceEvents';
import { advanceTime } from '../../../test/renderApp';

describe('Chart Settings filters', () => {
  it('previews only the entries whose note contains the text', async () => {
    const entries = [{ value1: 2, note: 'With lemon' }, { value1: 4 }];
    const { user } = await renderChartSettings({}, { entries });
    await user.paste(screen.getByLabelText('Note contains'), ' LEMON ');
    await advanceTime(UPDATE_DELAY_MS);
    expect(getPreviewPlot()).toHaveAccessibleName('Bar chart. Today: 2.');
  });

  it.each([
    ['number', ' 72,5', 72.5],
    ['duration', '8.3', 498],
  ] as const)('for kind %s saves the minimum "%s" as %d', async (kind, text, expectedMin) => {
    const app = await renderChartSettings({}, { metric: { kind } });
    await app.user.paste(screen.getByLabelText('Minimum'), text);
    await app.pressControl('button', 'Save chart');
    expect(app.listStoredCharts()[0].filters).toEqual({ min: expectedMin });
  });

  it('removes a cleared filter', async () => {
    const app = await renderChartSettings({ filters: { max: 9 } });
    await app.user.clear(screen.getByLabelText('Maximum'));
    await app.pressControl('button', 'Save chart');
    expect(app.listStoredCharts()[0].filters).toStrictEqual({});
  });

  it('filters a boolean by its answer', async () => {
    const app = await renderChartSettings({}, { metric: { kind: 'boolean' } });
    await app.pressControl('radio', 'No');
    await app.pressControl('button', 'Save chart');
    expect(app.listStoredCharts()[0].filters).toEqual({ max: 0 });
  });

  it('saves the weekdays that stay selected', async () => {
    const app = await renderChartSettings({});
    await app.pressControl('checkbox', 'Sunday');
    await app.pressControl('button', 'Save chart');
    expect(app.listStoredCharts()[0].filters).toEqual({ weekdays: [1, 2, 3, 4, 5, 6] });
  });

  it.each([
    ['10', 'The minimum is above the maximum'],
    ['ten', 'Enter a number, such as 72.5'],
  ])('rejects the minimum "%s" with "%s"', async (text, expectedError) => {
    const app = await renderChartSettings({ filters: { max: 9 } });
    await app.user.paste(screen.getByLabelText('Minimum'), text);
    await app.pressControl('button', 'Save chart');
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(app.listStoredCharts()[0].filters).toEqual({ max: 9 });
  });

  it('requires one weekday', async () => {
    const { pressControl } = await renderChartSettings({ filters: { weekdays: [1] } });
    await pressControl('checkbox', 'Monday');
    expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  });

  describe('custom range', () => {
    async function pickStartDate(date: string) {
      const app = await renderChartSettings({ range: { from: '2026-06-01', to: '2026-06-10' } });
      await app.pressControl('radio', 'Custom');
      await app.pressControl('button', /^From/);
      await pickDate(date);
      await advanceTime(UPDATE_DELAY_MS);
      return app;
    }

    it('is saved', async () => {
      const app = await pickStartDate('2026-05-15');
      await app.pressControl('button', 'Use this range');
      await app.pressControl('button', 'Save chart');
      expect(app.listStoredCharts()[0].range).toEqual({ from: '2026-05-15', to: '2026-06-10' });
    });

    it('gets an error when the start is after the end', async () => {
      await pickStartDate('2026-06-11');
      expect(screen.getByText('The start date is after the end date')).toBeOnTheScreen();
    });
  });
});
