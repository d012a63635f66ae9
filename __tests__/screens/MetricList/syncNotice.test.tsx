import { screen } from '@testing-library/react-native';
import { buildMetric } from '../../../test/builders';
import { resumeApp } from '../../../test/deviceEvents';
import { renderSignedInApp } from '../../../test/renderSignedInApp';

it('shows a notice when an entry is unsynced for over 7 days', async () => {
  const records = { metrics: [buildMetric({ kind: 'event' })] };
  const { user } = await renderSignedInApp('Tabs', { records });
  await user.longPress(screen.getByRole('button', { name: 'Add entry to Water' }));

  await resumeApp('2026-07-08T18:00:00.000Z');

  expect(screen.getByText('Time to sync')).toBeOnTheScreen();
});
