import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
