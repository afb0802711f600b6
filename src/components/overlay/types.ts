import type { ReactNode } from 'react';

export interface OverlayWindowProps {
  children: ReactNode;
  accessibilityLabel: string;
  /** True while the window is closing or lies under another overlay. */
  isCovered: boolean;
  /** Called for Android's back button, the Escape key and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}
