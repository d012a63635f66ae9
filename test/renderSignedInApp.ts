import { act, screen, userEvent } from '@testing-library/react-native';
import type { RootStackParamList } from '../src/navigation/routes';
import { signIn } from '../src/store/thunks/accountThunks';
import { FAKE_CREDENTIALS } from './fakes/FakeServer';
import { advanceTime, openScreen, renderApp, type AppOptions } from './renderApp';

/** Long enough for one sheet to close, a request to finish and the next sheet to open or close. */
const TRANSITION_DURATION_MS = 1000;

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
    await advanceTime(TRANSITION_DURATION_MS / 2);
    await advanceTime(TRANSITION_DURATION_MS / 2);
  }
}
