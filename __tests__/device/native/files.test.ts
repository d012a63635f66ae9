import { getFSInfo, readDir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { files } from '../../../src/device/native/files';
import { StorageFullError } from '../../../src/device/StorageFullError';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const WORKBOOK = { name: 'Tallyline.xlsx', type: 'application/zip' };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: new Date('2026-06-30T18:00:00Z') });
  readDir.mockResolvedValue([]);
  getFSInfo.mockResolvedValue({ freeSpace: 8e9 });
});

it('writes the content as base64 to the export directory', async () => {
  await files.writeFile(WORKBOOK, 'UEsDBA==');

  expect(writeFile).toHaveBeenCalledWith('/cache/exports/Tallyline.xlsx', 'UEsDBA==', 'base64');
});

it('percent-encodes the file name in the URI', async () => {
  const file = await files.writeFile({ ...WORKBOOK, name: 'Run #1 100%.xlsx' }, '');

  expect(file.uri).toBe('file:///cache/exports/Run%20%231%20100%25.xlsx');
});

it('keeps a name with path separators inside the export directory', async () => {
  const file = await files.writeFile({ ...WORKBOOK, name: '../km/h.xlsx' }, '');

  expect(file.uri).toBe('file:///cache/exports/.._km_h.xlsx');
});

it('removes only the exports that are older than an hour', async () => {
  readDir.mockResolvedValue([
    { path: '/cache/exports/expired.xlsx', mtime: new Date('2026-06-30T16:59:00Z') },
    { path: '/cache/exports/recent.xlsx', mtime: new Date('2026-06-30T17:01:00Z') },
  ]);

  await files.writeFile(WORKBOOK, '');

  expect(unlink.mock.calls).toEqual([['/cache/exports/expired.xlsx']]);
});

it('maps the Android ENOSPC error to StorageFullError', async () => {
  writeFile.mockRejectedValue(new Error('write failed: ENOSPC (No space left on device)'));

  await expect(files.writeFile(WORKBOOK, '')).rejects.toBeInstanceOf(StorageFullError);
});

it('maps the iOS ENOENT error to StorageFullError when no space is free', async () => {
  writeFile.mockRejectedValue(new Error('ENOENT: no such file or directory'));
  getFSInfo.mockResolvedValue({ freeSpace: 4096 });

  await expect(files.writeFile(WORKBOOK, '')).rejects.toBeInstanceOf(StorageFullError);
});

it('rethrows a write error when space is free', async () => {
  const writeError = new Error('ENOENT: no such file or directory');
  writeFile.mockRejectedValue(writeError);

  await expect(files.writeFile(WORKBOOK, '')).rejects.toBe(writeError);
});

it('appends the file descriptor to the multipart body', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const file = { ...WORKBOOK, uri: 'file:///cache/exports/Tallyline.xlsx' };

  await files.createFormData('file', file);

  expect(append).toHaveBeenCalledWith('file', file);
});
