import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { spacing } from '../constants/theme';
import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
  style?: StyleProp<TextStyle>;
}

export function SectionLabel({ children, style }: SectionLabelProps) {
  return (
    <AppText variant="overline" accessibilityRole="header" aria-level={2} style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm, textTransform: 'uppercase' },
});
