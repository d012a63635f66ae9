import { act, screen, userEvent } from '@testing-library/react-native';
import type { RootStackParamList } from '../src/navigation/routes';
import { signIn } from '../src/store/thunks/accountThunks';
import { FAKE_CREDENTIALS } from './fakes/FakeServer';
import { advanceTime, openScreen, renderApp, type AppOptions } from './renderApp';

const TRANSITION_DURATION_MS = 400;
// One press can close a sheet, run a request in a second sheet and close that one.
const MAX_TRANSITION_COUNT = 3;

export async function renderSignedInApp(routeName: keyof RootStackParamList, options?: AppOptions) {
  const app = await renderApp(options);
  await act(() => app.store.dispatch(signIn(FAKE_CREDENTIALS)));
  await openScreen(routeName);
  await advanceTime(0);
  return app;
}

/** Presses each button in turn and waits for the transitions that it starts. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await userEvent.press(screen.getByRole('button', { name }));
    for (let index = 0; index < MAX_TRANSITION_COUNT; index++) {
      await advanceTime(TRANSITION_DURATION_MS);
    }
  }
}
