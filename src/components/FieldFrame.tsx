import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii } from '../constants/theme';

interface FieldFrameProps {
  children: ReactNode;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The outline of an input, highlighted while the input inside has focus. */
export function FieldFrame({ children, hasError = false, style }: FieldFrameProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.frame, style, isFocused && styles.focused, hasError && styles.invalid]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryBright },
  invalid: { borderColor: colors.danger },
});
