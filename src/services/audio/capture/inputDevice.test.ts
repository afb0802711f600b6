import { fakeDevice } from '../../../../test/audio/fakeDevice';
import { expoAudio } from '../../../../test/audio/fakeLibraries';
import { inputDevice } from './inputDevice';

test('a granted microphone permission is not requested again', async () => {
  const requestPermission = jest.spyOn(expoAudio, 'requestRecordingPermissionsAsync');
  fakeDevice.isPermissionGranted = true;

  expect(await inputDevice.requestPermission()).toBe(true);
  expect(requestPermission).not.toHaveBeenCalled();
});
