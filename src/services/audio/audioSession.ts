import { setAudioModeAsync } from 'expo-audio';
import { AudioManager } from 'react-native-audio-api';

let configuration: Promise<void> | undefined;

/** Runs once: a later `setAudioModeAsync` would reset the session of a capture or a call. */
export function configureAudioMode(): Promise<void> {
  configuration ??= setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // In any other mode, playback on Android takes the audio focus and interrupts our own capture.
    interruptionMode: 'mixWithOthers',
  });
  return configuration;
}

/** iOS needs `playAndRecord` for capture and for the loudspeaker override. */
export async function activateAudioSession(): Promise<void> {
  await configureAudioMode();
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    // A2DP is output-only, so the phone's microphone stays active; HFP would select the headset's.
    iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    iosAllowHaptics: true,
  });
  await AudioManager.setAudioSessionActivity(true);
}
