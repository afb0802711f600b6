import { randomUUID } from 'expo-crypto';
import { PermissionsAndroid, Platform } from 'react-native';
import CallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import { RTCAudioSession } from 'react-native-webrtc';

import { i18n } from '../../i18n/i18n';
import type { StartSystemCall, SystemCall, SystemCallOptions } from './types';

const APP_NAME = 'Maju';
const ANDROID_11_API_LEVEL = 30;
const ANDROID_12_API_LEVEL = 31;

/** CallKeep's connection service crashes without the phone permission, even when self-managed. */
async function requestPhonePermission(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { READ_PHONE_NUMBERS, READ_PHONE_STATE } = PermissionsAndroid.PERMISSIONS;
  const permission = Platform.Version >= ANDROID_11_API_LEVEL ? READ_PHONE_NUMBERS : READ_PHONE_STATE;
  return (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED;
}

/** InCallManager ignores Bluetooth headsets without this permission. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
}

function startCallAudio({ kind }: SystemCallOptions): Required<SystemCall> {
  InCallManager.start({ media: kind === 'video' ? 'video' : 'audio' });
  return {
    setSpeakerOn: (isOn) => InCallManager.setForceSpeakerphoneOn(isOn),
    setMuted: () => undefined,
    reportConnected: () => undefined,
    end: () => InCallManager.stop(),
  };
}

async function setUpCallKeep(title: string): Promise<void> {
  await CallKeep.setup({
    ios: { appName: APP_NAME, supportsVideo: false, includesCallsInRecents: false },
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
    setMuted: (isMuted) => CallKeep.setMutedCall(callId, isMuted),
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
  const hasNativeCallScreen = options.kind === 'voice' && (await requestPhonePermission());
  return hasNativeCallScreen ? startNativeCall(options) : startCallAudio(options);
};
