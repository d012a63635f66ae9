import { screen } from '@testing-library/react-native';
import { buildMetric } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { advanceTime, renderApp, startApp } from '../../test/renderApp';
import { seedStorage } from '../../test/seedStorage';

const records = { metrics: [buildMetric({ name: 'Coffee', kind: 'event' })] };

async function startWithStorage(storageSwitches) {
  const services = createFakeServices();
  await seedStorage(services.storage, records);
  Object.assign(services.storage, storageSwitches);
  return startApp({ services });
}

describe('while storage is loading', () => {
  it('does not show "No metrics yet"', async () => {
    await startWithStorage({ readDelayMs: 60000 });

    await advanceTime(10000);

    expect(screen.getByLabelText('Opening your data')).toBeOnTheScreen();
    expect(screen.queryByText('No metrics yet')).not.toBeOnTheScreen();
  });

  it('keeps the splash screen until the data is ready', async () => {
    const { services } = await startWithStorage({ readDelayMs: 100 });
    expect(services.systemInterface.hideSplash).not.toHaveBeenCalled();

    await advanceTime(1000);

    expect(services.systemInterface.hideSplash).toHaveBeenCalled();
  });
});

describe('after a failed read', () => {
  it('shows an error screen', async () => {
    await startWithStorage({ failsReads: true });

    expect(await screen.findByText('Couldn’t open your data')).toBeOnTheScreen();
  });

  it('shows the stored metrics after a successful retry', async () => {
    const { user, services } = await startWithStorage({ failsReads: true });
    services.storage.failsReads = false;

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Coffee')).toBeOnTheScreen();
  });
});

describe('after a failed write', () => {
  async function logEntryWithFailingWrites() {
    const app = await renderApp({ records });
    app.services.storage.failsWrites = true;
    await app.user.longPress(screen.getByRole('button', { name: 'Add entry to Coffee' }));
    await advanceTime(100);
    return app;
  }

  it('shows a banner', async () => {
    await logEntryWithFailingWrites();

    expect(screen.getByRole('alert')).toHaveTextContent(/aren’t saved yet/);
  });

  it('stores the entry on retry', async () => {
    const { user, services } = await logEntryWithFailingWrites();
    services.storage.failsWrites = false;

    await user.press(screen.getByRole('button', { name: 'Retry' }));
    screen.unmount();
    await renderApp({ services });

    expect(screen.getByText('1 entry')).toBeOnTheScreen();
  });
});
