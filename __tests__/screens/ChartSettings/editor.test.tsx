import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { queryPreview, renderChartSettings } from '../../../test/chartScreens';

const history = { entries: [{ value1: 5 }] };

async function openKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 300, width: 320, height: 268 };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));
}

describe('Chart Settings', () => {
  it('closes without a question when nothing has changed', async () => {
    const { pressControl } = await renderChartSettings({}, history);
    await pressControl('button', 'Close');
    expect(screen.queryByRole('button', { name: 'Save chart' })).not.toBeOnTheScreen();
  });

  it('keeps the stored chart when changes are discarded', async () => {
    const { pressControl, listStoredCharts } = await renderChartSettings({ type: 'bar' }, history);
    await pressControl('radio', 'Line');
    await pressControl('button', 'Close');
    await pressControl('button', 'Discard');
    expect(listStoredCharts()).toMatchObject([{ type: 'bar' }]);
  });

  it('deletes the chart after a confirmation', async () => {
    const { pressControl, listStoredCharts } = await renderChartSettings({}, history);
    await pressControl('button', 'Delete chart');
    expect(listStoredCharts()).toHaveLength(1);

    await pressControl('button', 'Delete');
    expect(listStoredCharts()).toEqual([]);
  });

  it('collapses the preview to its headline while the keyboard is open', async () => {
    await renderChartSettings({}, history);
    await openKeyboard();
    expect(queryPreview().queryByRole('img')).not.toBeOnTheScreen();
    expect(queryPreview().getByText('5 a day on average')).toBeOnTheScreen();
  });

  it('scrolls to an invalid filter on save', async () => {
    const { user, pressControl } = await renderChartSettings({}, history);
    const minField = screen.getByLabelText('Minimum');
    fireEvent(minField, 'layout', { nativeEvent: { layout: { y: 110 } } });
    await user.paste(minField, 'ten');
    await pressControl('button', 'Save chart');
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 110, animated: true });
  });
});
