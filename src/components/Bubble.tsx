import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, spacing, withOpacity } from '../constants/theme';
import { Touchable } from './Touchable';

interface BubbleProps {
  children: ReactNode;
  isOwn?: boolean;
  hasFailed?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Bubble({
  isOwn = false,
  hasFailed = false,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
  ...viewProps
}: BubbleProps) {
  const bubbleStyle = [styles.bubble, isOwn ? styles.own : styles.other, hasFailed && styles.failed, style];
  if (!onPress && !onLongPress)
    return <View {...viewProps} accessibilityLabel={accessibilityLabel} style={bubbleStyle} />;
  return (
    <Touchable
      {...viewProps}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      style={bubbleStyle}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    gap: spacing.xs,
    paddingHorizontal: 15,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  own: { alignSelf: 'flex-end', borderBottomEndRadius: radii.xs, backgroundColor: colors.primaryDark },
  other: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: radii.xs,
    backgroundColor: colors.surfaceRaised,
  },
  failed: {
    borderWidth: 1,
    borderColor: withOpacity(colors.danger, 0.5),
    backgroundColor: withOpacity(colors.danger, 0.08),
  },
});
