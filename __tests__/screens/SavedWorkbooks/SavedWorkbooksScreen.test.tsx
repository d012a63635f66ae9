import { act, screen } from '@testing-library/react-native';
import { buildWorkbookMetadata } from '../../../test/fakes/FakeApi';
import { advanceTime, openScreen } from '../../../test/renderApp';
import { pressButtons, renderSignedInApp } from '../../../test/renderSignedInApp';

const workbook = buildWorkbookMetadata({
  name: 'June.xlsx',
  sizeBytes: 1250000,
  createdAt: '2026-06-29T10:15:00.000Z',
});
let server, services;

beforeEach(async () => {
  ({ server, services } = await renderSignedInApp('Account'));
  server.user.workbooks = [workbook];
});

async function openWorkbooks() {
  await openScreen('SavedWorkbooks');
  await advanceTime(0);
}

it('lists a workbook with its time and size', async () => {
  await openWorkbooks();

  expect(screen.getByRole('button', { name: 'June.xlsx' })).toHaveTextContent(
    /Yesterday at 10:15 · 1.3 MB/,
  );
});

it('shows no empty state while loading', async () => {
  server.delayMs = 5000;
  await openWorkbooks();

  expect(screen.getByLabelText('Loading workbooks')).toBeOnTheScreen();
  expect(screen.queryByText('No saved workbooks')).not.toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  server.isOffline = true;
  await openWorkbooks();
  server.isOffline = false;
  await pressButtons('Retry');

  expect(screen.getByText('June.xlsx')).toBeOnTheScreen();
});

it('says "Offline" without a connection', async () => {
  await act(async () => services.network.setOnline(false));
  await openWorkbooks();

  expect(screen.getByRole('heading', { name: 'Offline' })).toBeOnTheScreen();
});

it('says "Sign in required" after a 401', async () => {
  server.rejectsTokens = true;
  await openWorkbooks();

  expect(screen.getByRole('heading', { name: 'Sign in required' })).toBeOnTheScreen();
});

it('downloads and shares a workbook', async () => {
  await openWorkbooks();
  await pressButtons('June.xlsx', 'Share');

  expect(services.shareSheet.shareFile.mock.calls).toMatchObject([[{ name: 'June.xlsx' }]]);
});

it('opens no share sheet when storage is full', async () => {
  services.files.isFull = true;
  await openWorkbooks();
  await pressButtons('June.xlsx', 'Share');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

it('deletes a workbook after confirmation', async () => {
  await openWorkbooks();
  await pressButtons('June.xlsx', 'Delete', 'Delete workbook');

  expect(screen.getByText('No saved workbooks')).toBeOnTheScreen();
});
