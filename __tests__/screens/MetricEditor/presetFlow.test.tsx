import { screen } from '@testing-library/react-native';
import { selectMetrics } from '../../../src/store/selectors/metricSelectors';
import { renderApp } from '../../../test/renderApp';

it('acceptance 2: the saved Mood preset is a rating on the home screen with 0 entries', async () => {
  const { user, store } = await renderApp();
  await user.press(screen.getByRole('button', { name: 'Browse presets' }));
  await user.press(await screen.findByRole('button', { name: /^Mood, Rating/ }));
  await user.press(screen.getByRole('button', { name: 'Save metric' }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(selectMetrics(store.getState())).toMatchObject([{ name: 'Mood', kind: 'rating' }]);
  expect(screen.getByRole('button', { name: 'Add entry to Mood' })).toBeOnTheScreen();
  expect(screen.getByText(/0 entries/)).toBeOnTheScreen();
});
