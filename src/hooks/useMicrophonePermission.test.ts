import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { fakeDevice } from '../../test/audio/fakeDevice';
import { useMicrophonePermission } from './useMicrophonePermission';

test('a permission that is granted in the settings applies on return to the app', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  fakeDevice.isPermissionGranted = false;
  const { result } = renderHook(useMicrophonePermission);
  await waitFor(() => expect(result.current.permission).toBe('denied'));

  fakeDevice.isPermissionGranted = true;
  const [, changeAppState] = addEventListener.mock.calls[0];
  await act(async () => changeAppState('active'));

  expect(result.current.permission).toBe('granted');
});
