import mapValues from 'lodash/mapValues';
import { StyleSheet } from 'react-native';
import { fonts, textVariants } from '../../theme';

export const variantStyles = StyleSheet.create(textVariants);

export const weightStyles = StyleSheet.create(mapValues(fonts, fontFamily => ({ fontFamily })));

export const alignmentStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
