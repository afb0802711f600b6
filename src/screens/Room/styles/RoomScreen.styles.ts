import { StyleSheet } from 'react-native';

import { spacing } from '../../../constants/theme';

export const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  panelSwitch: { marginHorizontal: spacing.gutter },
});
