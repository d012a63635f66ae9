import { act, screen } from '@testing-library/react-native';
import { signIn } from '../../../src/store/thunks/accountThunks';
import { buildDailyEntries, buildMetric } from '../../../test/builders';
import { FAKE_CREDENTIALS } from '../../../test/fakes/FakeServer';
import { readWorkbookRows } from '../../../test/readWorkbook';
import { advanceTime, openScreen, renderApp } from '../../../test/renderApp';

const HEADERS = ['timestamp', 'value1', 'value2', 'note'];

const reading = buildMetric({ name: 'Reading', order: 0, archived: true });
const water = buildMetric({ name: 'Water', order: 1 });
const mood = buildMetric({ name: 'Mood', kind: 'rating', order: 2 });
const records = {
  metrics: [reading, water, mood],
  entries: [
    ...buildDailyEntries(water, { '2026-06-29': 500, '2026-01-05': 250 }),
    ...buildDailyEntries(mood, { '2026-01-05': 4 }),
  ],
};

async function openExport() {
  const app = await renderApp({ records });
  await openScreen('Export');
  return app;
}

async function runExport(user) {
  await user.press(screen.getByRole('button', { name: 'Export to Excel' }));
  await advanceTime(1000);
}

function readSharedWorkbook({ files, shareSheet }) {
  const [[file]] = shareSheet.shareFile.mock.calls;
  return readWorkbookRows(files.base64ContentByUri.get(file.uri));
}

function delayFileWrites({ files }, delayMs) {
  const writeFile = files.writeFile.bind(files);
  files.writeFile = (...parameters) =>
    new Promise(resolve => setTimeout(() => resolve(writeFile(...parameters)), delayMs));
}

describe('selection', () => {
  it('offers to create a metric when there is none', async () => {
    await renderApp();
    await openScreen('Export');

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create metric' })).toBeOnTheScreen();
  });

  it('starts with every metric and entry', async () => {
    await openExport();

    expect(screen.getByRole('checkbox', { name: 'All metrics' })).toBeChecked();
    expect(screen.getByText('3 sheets · 3 entries · works offline')).toBeOnTheScreen();
  });

  it('labels an archived metric', async () => {
    await openExport();

    expect(screen.getByRole('checkbox', { name: /Reading/ })).toHaveTextContent(
      /0 entries · archived/,
    );
  });

  it('marks All metrics as mixed when one is cleared', async () => {
    const { user } = await openExport();

    await user.press(screen.getByRole('checkbox', { name: /Water/ }));

    expect(screen.getByRole('checkbox', { name: 'All metrics' })).toBePartiallyChecked();
  });

  it('disables the export with a reason when nothing is selected', async () => {
    const { user } = await openExport();

    await user.press(screen.getByRole('checkbox', { name: 'All metrics' }));

    expect(screen.getByText('Choose at least one metric')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export to Excel' })).toBeDisabled();
  });

  it('says when the selection has no entries in the range', async () => {
    const { user } = await openExport();

    await user.press(screen.getByRole('radio', { name: '7 days' }));
    await user.press(screen.getByRole('checkbox', { name: /Water/ }));

    expect(screen.getByText(/^No entries in this range/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares a file named after today', async () => {
    const { user, services } = await openExport();

    await runExport(user);

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: 'file:///exports/Tallyline-2026-06-30.xlsx',
      name: 'Tallyline-2026-06-30.xlsx',
      type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    });
  });

  it('exports the selected metrics while offline, oldest row first', async () => {
    const { user, services } = await openExport();
    act(() => services.network.setOnline(false));
    await user.press(screen.getByRole('checkbox', { name: /Reading/ }));

    await runExport(user);

    expect(readSharedWorkbook(services)).toEqual({
      Water: [
        HEADERS,
        ['2026-01-05 10:00:00', '250', '', ''],
        ['2026-06-29 10:00:00', '500', '', ''],
      ],
      Mood: [HEADERS, ['2026-01-05 10:00:00', '4', '', '']],
    });
  });

  it('exports only the entries in the range', async () => {
    const { user, services } = await openExport();
    await user.press(screen.getByRole('radio', { name: '7 days' }));

    await runExport(user);

    expect(readSharedWorkbook(services).Water).toEqual([
      HEADERS,
      ['2026-06-29 10:00:00', '500', '', ''],
    ]);
  });

  it('shows progress until the file is written', async () => {
    const { user, services } = await openExport();
    delayFileWrites(services, 5000);

    await runExport(user);
    expect(screen.getByText('Writing the workbook…')).toBeOnTheScreen();

    await advanceTime(5000);
    expect(screen.queryByText('Writing the workbook…')).not.toBeOnTheScreen();
  });

  it('ignores a second press until the share sheet closes', async () => {
    const { user, services } = await openExport();
    services.shareSheet.shareFile.mockReturnValue(new Promise(() => {}));

    await runExport(user);
    await runExport(user);

    expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });

  it.each(['Cancel', 'Back'])('opens no share sheet after %s', async name => {
    const { user, services } = await openExport();
    delayFileWrites(services, 5000);
    await runExport(user);

    await user.press(screen.getByRole('button', { name }));
    await advanceTime(5000);

    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});

describe('failure', () => {
  it('says that storage is full and opens no share sheet', async () => {
    const { user, services } = await openExport();
    services.files.isFull = true;

    await runExport(user);

    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('shows the cause of another write error', async () => {
    const { user, services } = await openExport();
    services.files.writeFile = () => Promise.reject(new Error('Permission denied'));

    await runExport(user);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Couldn’t export the workbook: Permission denied',
    );
  });

  it('clears the error when a retry succeeds', async () => {
    const { user, services } = await openExport();
    services.files.isFull = true;
    await runExport(user);

    services.files.isFull = false;
    await runExport(user);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('server copy', () => {
  async function openExportSignedIn() {
    const app = await openExport();
    await act(() => app.store.dispatch(signIn(FAKE_CREDENTIALS)));
    return app;
  }

  it('is not offered when signed out', async () => {
    await openExport();

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('uploads nothing by default', async () => {
    const { user, server } = await openExportSignedIn();

    await runExport(user);

    expect(server.user.workbooks).toHaveLength(0);
  });

  it('uploads the workbook when switched on', async () => {
    const { user, server } = await openExportSignedIn();
    await user.press(screen.getByRole('switch', { name: /Keep a copy on the server/ }));

    await runExport(user);

    expect(await screen.findByText('Copy kept on the server')).toBeOnTheScreen();
    expect(server.user.workbooks).toHaveLength(1);
  });

  it('is disabled with the reason while offline', async () => {
    const { services } = await openExportSignedIn();

    act(() => services.network.setOnline(false));

    expect(screen.getByRole('switch', { name: /Offline/ })).toBeDisabled();
  });

  it('reports a failed upload and still shares the file', async () => {
    const { user, server, services } = await openExportSignedIn();
    await user.press(screen.getByRole('switch'));
    server.isOffline = true;

    await runExport(user);

    expect(await screen.findByText('No copy was kept')).toBeOnTheScreen();
    expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });
});
