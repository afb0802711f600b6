import { AudioManager } from 'react-native-audio-api';

import { configureAudioMode } from './audioMode';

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
