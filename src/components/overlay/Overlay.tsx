import { useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, durations } from '../../constants/theme';
import { DirectionView } from '../DirectionView';
import { CurrentToast } from '../ToastHost';
import { OverlayWindow } from './OverlayWindow';
import type { OverlayWindowProps } from './types';
import { useIsTopLayer } from './useIsTopLayer';

interface OverlayProps extends Omit<OverlayWindowProps, 'isCovered'> {
  /** Fades the backdrop out ahead of unmounting. */
  isClosing?: boolean;
}

/** A modal layer with a backdrop. Its window inherits no direction, gesture root or toast host. */
export function Overlay({ children, accessibilityLabel, onRequestClose, isClosing = false }: OverlayProps) {
  const isTopLayer = useIsTopLayer(!isClosing);
  const opacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: durations.normal }));
  }, [isClosing, opacity]);

  return (
    <OverlayWindow
      accessibilityLabel={accessibilityLabel}
      onRequestClose={onRequestClose}
      isCovered={!isTopLayer}
    >
      <GestureHandlerRootView style={styles.fill}>
        <DirectionView aria-hidden={isClosing} style={[styles.fill, isClosing && styles.inert]}>
          <Animated.View style={[styles.backdrop, backdropStyle]} />
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={styles.fill}>
              <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={onRequestClose}
                style={styles.dismissArea}
              />
              {children}
            </View>
          </KeyboardAvoidingView>
          {isTopLayer && <CurrentToast />}
        </DirectionView>
      </GestureHandlerRootView>
    </OverlayWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  dismissArea: { position: 'absolute', inset: 0, cursor: 'auto', outlineStyle: 'solid', outlineWidth: 0 },
});
