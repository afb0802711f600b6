import { useEffect } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { useStore } from 'zustand';

import {
  microphonePermission,
  refreshMicrophonePermission,
  requestMicrophonePermission,
} from '../services/audio';

/** A web page cannot open the browser's settings. */
const openSettings = Platform.OS === 'web' ? undefined : () => void Linking.openSettings();

/** Never prompts by itself. The permission is read again whenever the user returns to the app. */
export function useMicrophonePermission() {
  const permission = useStore(microphonePermission);

  useEffect(() => {
    void refreshMicrophonePermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshMicrophonePermission();
    });
    return () => subscription.remove();
  }, []);

  return { permission, requestPermission: requestMicrophonePermission, openSettings };
}
