import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

/** Never prompts by itself. A permission granted in the system's settings applies on return to the app. */
export function useCameraPermission() {
  const [permission, setPermission] = useState<CameraPermission>('undetermined');

  const requestPermission = useCallback(async (): Promise<boolean> => {
    // On Android a request pauses the activity even if the permission is granted.
    const currentPermission = await Camera.getCameraPermissionsAsync();
    const { granted } = currentPermission.granted
      ? currentPermission
      : await Camera.requestCameraPermissionsAsync();
    setPermission(granted ? 'granted' : 'denied');
    return granted;
  }, []);

  useEffect(() => {
    if (permission !== 'denied') return;
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active' && (await Camera.getCameraPermissionsAsync()).granted) setPermission('granted');
    });
    return () => subscription.remove();
  }, [permission]);

  return { permission, requestPermission };
}
