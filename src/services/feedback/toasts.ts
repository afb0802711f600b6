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

const TOAST_TIMEOUT_MS = 4000;
const ACTION_TOAST_TIMEOUT_MS = 8000;

export const toastStore = createStore<{ toast: Toast | null; expiresAt: number }>(() => ({
  toast: null,
  expiresAt: 0,
}));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  const timeoutMs = toast.action ? ACTION_TOAST_TIMEOUT_MS : TOAST_TIMEOUT_MS;
  toastStore.setState({ toast, expiresAt: Date.now() + timeoutMs });
  announce(toast.message);
  if (toast.tone === 'error') haptics.reportError();
  if (toast.tone === 'success') haptics.confirmSuccess();
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}
