import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useCameraPermission } from './useCameraPermission';

let mockIsGranted = false;

jest.mock('expo-camera', () => {
  const readPermission = async () => ({ granted: mockIsGranted });
  return {
    Camera: { getCameraPermissionsAsync: readPermission, requestCameraPermissionsAsync: readPermission },
  };
});

async function renderDeniedPermission() {
  mockIsGranted = false;
  const { result } = renderHook(useCameraPermission);
  await act(() => result.current.requestPermission());
  return result;
}

test('a refusal is reported as denied', async () => {
  expect((await renderDeniedPermission()).current.permission).toBe('denied');
});

test('a grant in the system settings applies on return to the app', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const result = await renderDeniedPermission();
  mockIsGranted = true;

  await act(async () => addEventListener.mock.lastCall?.[1]('active'));

  expect(result.current.permission).toBe('granted');
});
