import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
