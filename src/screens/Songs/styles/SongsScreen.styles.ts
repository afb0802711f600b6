import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  lyrics: { minHeight: 170 },
});
