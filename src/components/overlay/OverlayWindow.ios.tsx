import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { OverlayWindowProps } from './types';

/** iOS presents one Modal at a time, so a dialog could not open over a sheet or while one closes. */
export function OverlayWindow({ children, onRequestClose }: OverlayWindowProps) {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onRequestClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
