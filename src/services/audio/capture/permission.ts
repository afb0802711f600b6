import { createStore } from 'zustand/vanilla';

import type { MicrophonePermission } from '../types';
import { inputDevice } from './inputDevice';

export const microphonePermission = createStore<MicrophonePermission>(() => 'undetermined');

/** Reads the system's current answer, which the user may have changed in the settings. */
export async function refreshMicrophonePermission(): Promise<void> {
  const permission = await inputDevice.readPermission();
  // Android can ask again after one refusal, and its prompt triggers this refresh when it closes.
  const isRefusalCurrent = permission === 'undetermined' && microphonePermission.getState() === 'denied';
  if (!isRefusalCurrent) microphonePermission.setState(permission);
}

export async function requestMicrophonePermission(): Promise<boolean> {
  const isGranted = await inputDevice.requestPermission();
  microphonePermission.setState(isGranted ? 'granted' : 'denied');
  return isGranted;
}
