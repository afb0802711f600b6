import { StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';

export function ListSeparator() {
  return <View style={listStyles.separator} />;
}

export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  separator: { height: spacing.md },
});
