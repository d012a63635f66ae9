import { act, screen } from '@testing-library/react-native';
import { selectEntries } from '../../src/store/selectors/entrySelectors';
import { buildMetric } from '../../test/builders';
import { openEntryEditor } from '../../test/editors';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { renderApp, startApp } from '../../test/renderApp';

const WATER = buildMetric();
const FERN = buildMetric({ name: 'Fern', kind: 'event' });
const records = { metrics: [WATER, FERN] };

function pressReminder({ notifications }, metricId) {
  return act(async () => notifications.pressListener(metricId));
}

it('opens the Entry Editor of the metric whose reminder is pressed', async () => {
  const { user, services, store } = await renderApp({ records });

  await pressReminder(services, FERN.id);
  await user.press(screen.getByRole('button', { name: 'Save entry' }));

  expect(selectEntries(store.getState(), FERN.id)).toHaveLength(1);
});

it('opens the Entry Editor when a reminder launches the app', async () => {
  const services = createFakeServices();
  services.notifications.initialMetricId = FERN.id;

  await startApp({ records, services });

  expect(await screen.findByRole('heading', { name: 'Fern' })).toBeOnTheScreen();
});

it('keeps the draft of an Entry Editor that is already open', async () => {
  const editor = await openEntryEditor(WATER);
  await editor.pressKeys('350');

  await pressReminder(editor.services, WATER.id);
  await editor.pressButton('Close');

  expect(await editor.saveEntry()).toMatchObject([{ value1: 350 }]);
});

it('ignores the reminder of a deleted metric', async () => {
  const { services } = await renderApp({ records: { metrics: [WATER] } });

  await pressReminder(services, FERN.id);

  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});
