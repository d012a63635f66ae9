import Share from 'react-native-share';
import { shareSheet } from '../../../src/device/native/shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { uri: 'file:///cache/exports/a.xlsx', name: 'a.xlsx', type: 'application/zip' };

it('shares the file by URI and does not treat cancellation as a failure', async () => {
  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/a.xlsx',
    type: 'application/zip',
    failOnCancel: false,
  });
});

it('rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('not_available');
});
