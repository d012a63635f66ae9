import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { App } from '../App';
import type { RecordSet } from '../src/models/recordSet';
import type { Settings } from '../src/models/settings';
import type { RootStackParamList } from '../src/navigation/routes';
import { TabNavigator } from '../src/navigation/TabNavigator';
import type { AppStore } from '../src/store/createStore';
import { TEST_NOW } from './builders';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { FakeServer } from './fakes/FakeServer';
import { seedStorage } from './seedStorage';

export interface AppOptions {
  records?: Partial<RecordSet>;
  settings?: Partial<Settings>;
  /** Start time of the fake clock. */
  now?: string;
  services?: FakeServices;
  server?: FakeServer;
}

/** Renders App on fakes and fake timers, without waiting for storage. */
export async function startApp({
  records,
  settings,
  now = TEST_NOW,
  services = createFakeServices(),
  server = new FakeServer(),
}: AppOptions = {}) {
  if (records || settings) {
    await seedStorage(services.storage, records ?? {}, settings);
  }
  // React's scheduler keeps references to these functions across tests.
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  render(<App services={services} backupService={server.backupService} />);
  await advanceTime(0);
  const store: AppStore = screen.UNSAFE_getByType(StoreProvider).props.store;
  return { user: userEvent.setup(), services, server, store };
}

/** Starts App and waits for the home screen. */
export async function renderApp(options?: AppOptions) {
  const app = await startApp(options);
  await screen.findByRole('tab', { name: 'Metrics' });
  return app;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function openScreen<RouteName extends keyof RootStackParamList>(
  routeName: RouteName,
  params?: RootStackParamList[RouteName],
): Promise<void> {
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  await act(async () => navigation.navigate(routeName, params));
}
