import { screen } from '@testing-library/react-native';
import { fireAccessibilityAction } from '../../../test/fireAccessibilityAction';
import { renderMetricDetail } from '../../../test/metricDetail';

const water = {
  metric: { unit: 'ml' },
  entries: [
    { timestamp: '2026-06-29T10:00:00.000Z', value1: 100 },
    { timestamp: '2026-06-30T11:00:00.000Z', value1: 300, note: 'With lemon' },
    { timestamp: '2026-06-30T12:00:00.000Z', value1: 350 },
  ],
};

function runRowAction(actionName) {
  fireAccessibilityAction(screen.getByLabelText('12:00, 350 ml'), actionName);
}

describe('timeline', () => {
  it('lists entries newest first', async () => {
    await renderMetricDetail(water);

    expect(
      screen.getAllByLabelText(/^\d\d:00, /).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['12:00, 350 ml', '11:00, 300 ml, With lemon', '10:00, 100 ml']);
  });

  it('shows the total of a day', async () => {
    await renderMetricDetail(water);

    expect(screen.getByText('650 ml')).toBeOnTheScreen();
  });

  it('shows the average of a day for an averaged metric', async () => {
    await renderMetricDetail({ ...water, metric: { unit: 'ml', aggregate: 'avg' } });

    expect(screen.getByText('325 ml on average')).toBeOnTheScreen();
  });

  it('shows the start, end and second value of a duration', async () => {
    await renderMetricDetail({
      metric: { kind: 'duration', value2Kind: 'rating', value2Name: 'Quality' },
      entries: [
        {
          timestamp: '2026-06-29T23:00:00.000Z',
          endTimestamp: '2026-06-30T10:00:00.000Z',
          value1: 39600,
          value2: 4,
        },
      ],
    });

    expect(screen.getByLabelText('23:00–10:00, 11h, Quality 4 / 5')).toBeOnTheScreen();
  });

  it('opens a pressed entry in Entry Editor', async () => {
    const { user } = await renderMetricDetail(water);

    await user.press(screen.getByText('With lemon'));

    expect(screen.getByDisplayValue('With lemon')).toBeOnTheScreen();
  });

  it('edits an entry through its accessibility action', async () => {
    await renderMetricDetail(water);

    runRowAction('edit');

    expect(await screen.findByDisplayValue('350')).toBeOnTheScreen();
  });

  it('deletes an entry through its accessibility action', async () => {
    await renderMetricDetail(water);

    runRowAction('delete');

    expect(await screen.findByLabelText('Total, 400 ml')).toBeOnTheScreen();
    expect(screen.queryByLabelText('12:00, 350 ml')).not.toBeOnTheScreen();
  });

  it('restores a deleted entry with Undo', async () => {
    const { user } = await renderMetricDetail(water);
    runRowAction('delete');

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.getByLabelText('12:00, 350 ml')).toBeOnTheScreen();
  });
});
