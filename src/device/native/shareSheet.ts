import Share from 'react-native-share';
import type { ShareSheet } from '../DeviceServices';

export const shareSheet: ShareSheet = {
  async shareFile({ uri, type }) {
    await Share.open({ url: uri, type, failOnCancel: false });
  },
};
