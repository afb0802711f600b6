import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { AudioManager, AudioRecorder, RecordingNotificationManager } from 'react-native-audio-api';

import { audioRouteModule } from '../../../../modules/audio-route';
import { activateAudioSession } from '../audioSession';
import { CaptureError } from '../CaptureError';
import { FRAME_SAMPLE_COUNT, SAMPLE_RATE, toFloatSamples } from '../pcm';
import type { Input, InputDevice, InputOptions } from './types';

async function openSystemRecorder({ onSamples, onInterruption }: InputOptions): Promise<Input> {
  const recorder = new AudioRecorder();
  const close = async () => {
    await recorder.stop();
    recorder.clearOnAudioReady();
    recorder.clearOnError();
  };

  recorder.onError(onInterruption);
  const registration = recorder.onAudioReady(
    { sampleRate: SAMPLE_RATE, bufferLength: FRAME_SAMPLE_COUNT, channelCount: 1 },
    ({ buffer, numFrames }) => onSamples(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate),
  );
  const result = registration.status === 'error' ? registration : await recorder.start();
  if (result.status === 'error') {
    await close();
    throw new Error(result.message);
  }
  return { close };
}

/** A wired headset's microphone is too far from the other person, so the phone's own is used. */
async function openRecorder(options: InputOptions): Promise<Input> {
  if (audioRouteModule?.platform === 'ios') await audioRouteModule.preferBuiltInMicrophone();
  if (audioRouteModule?.platform !== 'android' || !audioRouteModule.hasHeadsetMicrophone()) {
    return openSystemRecorder(options);
  }

  // react-native-audio-api cannot select an input on Android.
  const androidModule = audioRouteModule;
  await androidModule.startBuiltInMicrophone(SAMPLE_RATE, FRAME_SAMPLE_COUNT);
  const subscriptions = [
    androidModule.addListener('onMicrophoneData', ({ bytes }) =>
      options.onSamples(toFloatSamples(new Int16Array(bytes.slice().buffer)), SAMPLE_RATE),
    ),
    androidModule.addListener('onMicrophoneError', options.onInterruption),
  ];
  return {
    async close() {
      subscriptions.forEach((subscription) => subscription.remove());
      await androidModule.stopBuiltInMicrophone();
    },
  };
}

/** On Android a request pauses the activity even if the permission is granted, so it is read first. */
async function requestPermission(): Promise<boolean> {
  if ((await getRecordingPermissionsAsync()).granted) return true;
  return (await requestRecordingPermissionsAsync()).granted;
}

/** The notification starts Android's foreground service. iOS needs only its background mode. */
async function startForegroundService({
  backgroundNotice,
  onInterruption,
}: InputOptions): Promise<Input | null> {
  if (!backgroundNotice || Platform.OS !== 'android') return null;
  await RecordingNotificationManager.show({
    title: backgroundNotice.title,
    contentText: backgroundNotice.text,
    pauseActionTitle: backgroundNotice.pauseLabel,
  });
  const pauses = RecordingNotificationManager.addEventListener('recordingNotificationPause', onInterruption);
  return {
    async close() {
      pauses.remove();
      await RecordingNotificationManager.hide();
    },
  };
}

async function open(options: InputOptions): Promise<Input> {
  if (!(await requestPermission())) throw new CaptureError('permission_denied');
  await activateAudioSession();
  const recorder = await openRecorder(options);
  const foregroundService = await startForegroundService(options).catch(async (error: unknown) => {
    await recorder.close();
    throw error;
  });

  AudioManager.observeAudioInterruptions('gainTransient');
  const interruptions = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') options.onInterruption();
  });

  return {
    async close() {
      interruptions.remove();
      AudioManager.observeAudioInterruptions(false);
      await Promise.all([recorder.close(), foregroundService?.close()]);
    },
  };
}

export const inputDevice: InputDevice = {
  canCaptureBrowserTab: false,
  open,
  requestPermission,
  async readPermission() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
};
