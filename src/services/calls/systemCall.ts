import { randomUUID } from 'expo-crypto';
import { PermissionsAndroid, Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import CallKeep, { AudioSessionMode } from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import { RTCAudioSession } from 'react-native-webrtc';

import { i18n } from '../../i18n/i18n';
import type { StartSystemCall, SystemCall, SystemCallOptions } from './types';

const APP_NAME = 'Maju';
const ANDROID_11_API_LEVEL = 30;
const ANDROID_12_API_LEVEL = 31;

async function requestCallKeepAccess(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  // Earlier versions use READ_PHONE_STATE, with which `CallKeep.startCall` blocks in `Looper.loop()`.
  if (Platform.Version < ANDROID_11_API_LEVEL) return false;
  // CallKeep's connection service crashes without this permission, even when self-managed.
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.READ_PHONE_NUMBERS);
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

/** InCallManager ignores Bluetooth headsets without this permission. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
}

function startCallAudio({ kind }: SystemCallOptions): Required<SystemCall> {
  InCallManager.start({ media: kind === 'video' ? 'video' : 'audio' });
  // Undefined until the user selects an output; until then the system prefers a headset.
  let isSpeakerSelected: boolean | undefined;
  return {
    setSpeakerOn(isOn) {
      isSpeakerSelected = isOn;
      InCallManager.setForceSpeakerphoneOn(isOn);
    },
    restoreAudioSession() {
      if (Platform.OS !== 'ios') return;
      // The app's recorder left the `default` mode and `defaultToSpeaker`, which InCallManager keeps.
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playAndRecord',
        iosMode: kind === 'video' && isSpeakerSelected !== false ? 'videoChat' : 'voiceChat',
        iosOptions: ['allowBluetoothHFP', 'allowBluetoothA2DP'],
      });
      if (isSpeakerSelected) InCallManager.setForceSpeakerphoneOn(true);
    },
    setMuted: () => undefined,
    reportConnected: () => undefined,
    end: () => InCallManager.stop(),
  };
}

async function setUpCallKeep(title: string): Promise<void> {
  await CallKeep.setup({
    ios: {
      appName: APP_NAME,
      supportsVideo: false,
      includesCallsInRecents: false,
      // CallKeep otherwise sets the `default` mode when CallKit activates the session.
      audioSession: { mode: AudioSessionMode.voiceChat },
    },
    android: {
      selfManaged: true,
      // The type requires an alert, which a self-managed account never shows.
      alertTitle: '',
      alertDescription: '',
      cancelButton: '',
      okButton: '',
      additionalPermissions: [],
      foregroundService: {
        channelId: 'calls',
        channelName: i18n.t('calls.voiceCall'),
        notificationTitle: title,
        // A mipmap resource. Android does not post a notification that has no icon.
        notificationIcon: 'ic_launcher',
      },
    },
  });
}

async function startNativeCall(options: SystemCallOptions): Promise<SystemCall> {
  await setUpCallKeep(options.title);
  const callId = randomUUID();
  const subscriptions = [
    CallKeep.addEventListener('endCall', options.onEnd),
    CallKeep.addEventListener('didPerformSetMutedCallAction', ({ muted }) => options.onMutedChange(muted)),
    CallKeep.addEventListener('didActivateAudioSession', () => RTCAudioSession.audioSessionDidActivate()),
  ];
  // The session deactivates after the call has ended, so this listener outlives the others.
  const deactivation = CallKeep.addEventListener('didDeactivateAudioSession', () => {
    RTCAudioSession.audioSessionDidDeactivate();
    deactivation.remove();
  });
  CallKeep.startCall(callId, APP_NAME, options.title, 'generic', false);
  const audio = startCallAudio(options);
  return {
    setSpeakerOn(isOn) {
      // InCallManager's switch can fail on Android 14 while Telecom owns the route.
      if (Platform.OS === 'android') CallKeep.toggleAudioRouteSpeaker(callId, isOn);
      else audio.setSpeakerOn(isOn);
    },
    restoreAudioSession: audio.restoreAudioSession,
    setMuted(isMuted) {
      // On Android this sets only CallKeep's own flag, and the next route change reports an unmute.
      if (Platform.OS === 'ios') CallKeep.setMutedCall(callId, isMuted);
    },
    reportConnected() {
      if (Platform.OS === 'android') CallKeep.setCurrentCallActive(callId);
      else CallKeep.reportConnectedOutgoingCallWithUUID(callId);
    },
    end() {
      subscriptions.forEach((subscription) => subscription.remove());
      if (Platform.OS === 'android') deactivation.remove();
      CallKeep.endCall(callId);
      audio.end();
    },
  };
}

export const startSystemCall: StartSystemCall = async (options) => {
  await requestBluetoothPermission();
  const hasNativeCallScreen = options.kind === 'voice' && (await requestCallKeepAccess());
  return hasNativeCallScreen ? startNativeCall(options) : startCallAudio(options);
};
