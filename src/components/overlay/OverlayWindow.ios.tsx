import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { subscribeToSystemDialog } from '../../services/feedback/systemDialog';
import type { OverlayWindowProps } from './types';

/** iOS presents one Modal at a time, so a dialog could not open over a sheet or while one closes. */
export function OverlayWindow({ children, onRequestClose }: OverlayWindowProps) {
  // FullWindowOverlay stays in front of every view controller, pickers and share sheets included.
  const [isHidden, setIsHidden] = useState(false);
  useEffect(() => subscribeToSystemDialog(setIsHidden), []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
        onAccessibilityEscape={onRequestClose}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
});
