import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../constants/theme';

interface ScreenProps {
  children?: ReactNode;
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  isScrollable?: boolean;
  /** False for a list that pads its own content. */
  hasGutter?: boolean;
  /** The edges to keep clear of system bars. A tab screen omits 'bottom'. */
  edges?: readonly ('top' | 'bottom')[];
  gradient?: readonly [string, string, ...string[]];
  /** Applies to the content between `header` and `footer`. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = false,
  hasGutter = true,
  edges = ['top', 'bottom'],
  gradient,
  style,
  testID,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: edges.includes('top') ? Math.max(insets.top, spacing.md) : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
  };
  const contentStyle = [styles.content, hasGutter && styles.gutter];

  return (
    <View style={[styles.screen, safeArea]} testID={testID}>
      {gradient && <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />}
      {/* Edge-to-edge Android does not resize for the keyboard, so both phones need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={[contentStyle, styles.scrollingContent, style]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.fixedContent, style]}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { gap: spacing.md },
  gutter: { paddingHorizontal: spacing.gutter },
  fixedContent: { flex: 1 },
  scrollingContent: { flexGrow: 1, paddingBottom: spacing.xxl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
