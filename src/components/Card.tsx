import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  gradient?: readonly [string, string, ...string[]];
  borderColor?: string;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  gradient,
  borderColor = colors.border,
  onPress,
  accessibilityLabel,
  style,
  testID,
}: CardProps) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress })}
      accessibilityLabel={accessibilityLabel}
      style={[styles.card, { borderColor }, style]}
      testID={testID}
    >
      {gradient && (
        <LinearGradient
          colors={gradient}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 0.7, y: 0.9 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
});
