import type { ReactNode } from 'react';

export interface OverlayWindowProps {
  children: ReactNode;
  accessibilityLabel: string;
  /** Called for Android's back button, the Escape key and VoiceOver's escape gesture. */
  onRequestClose: () => void;
}
