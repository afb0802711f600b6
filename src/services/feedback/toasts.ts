import { createStore } from 'zustand/vanilla';

import { announce } from './announce';
import { haptics } from './haptics';

export type ToastTone = 'info' | 'success' | 'error';

export interface Toast {
  /** Translated text. */
  message: string;
  tone?: ToastTone;
  action?: { label: string; onPress: () => void };
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  toastStore.setState({ toast });
  announce(toast.message);
  if (toast.tone === 'error') haptics.reportError();
  if (toast.tone === 'success') haptics.confirmSuccess();
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}
