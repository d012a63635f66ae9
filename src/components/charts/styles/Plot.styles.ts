import { StyleSheet } from 'react-native';
import { PLOT_MARGIN } from '../../../analytics/charts/layout/frame';

export const plotStyles = StyleSheet.create({
  // The margin lies in the card's padding, so the plot's area aligns with the card's text.
  surface: { marginHorizontal: -PLOT_MARGIN },
});
