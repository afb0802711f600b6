import { Modal } from 'react-native';

import type { OverlayWindowProps } from './types';

/** Android and web. The browser's Modal also traps and restores keyboard focus. */
export function OverlayWindow({
  children,
  accessibilityLabel,
  isCovered,
  onRequestClose,
}: OverlayWindowProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-hidden={isCovered}
      aria-label={accessibilityLabel}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
