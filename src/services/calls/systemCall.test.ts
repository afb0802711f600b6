import { PermissionsAndroid, Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import CallKeep from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import { RTCAudioSession } from 'react-native-webrtc';

import { startSystemCall } from './systemCall';

jest.mock('react-native-callkeep', () => ({
  AudioSessionMode: { voiceChat: 'AVAudioSessionModeVoiceChat' },
  setup: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  startCall: jest.fn(),
  endCall: jest.fn(),
  setMutedCall: jest.fn(),
  toggleAudioRouteSpeaker: jest.fn(),
}));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({ RTCAudioSession: { audioSessionDidActivate: jest.fn() } }));

const isAndroid = Platform.OS === 'android';
const options = {
  kind: 'voice',
  title: 'Safety meeting',
  onEnd: jest.fn(),
  onMutedChange: jest.fn(),
};

function emitCallKeepEvent(eventName) {
  CallKeep.addEventListener.mock.calls.find(([name]) => name === eventName)[1]({});
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
});

test('a voice call is reported to the system until it ends', async () => {
  (await startSystemCall(options)).end();
  const [callId, ...description] = CallKeep.startCall.mock.lastCall;
  expect(description).toEqual(['Maju', 'Safety meeting', 'generic', false]);
  expect(CallKeep.endCall).toHaveBeenCalledWith(callId);
});

test('a video meeting uses call audio without the native call screen', async () => {
  await startSystemCall({ ...options, kind: 'video' });
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  expect(CallKeep.setup).not.toHaveBeenCalled();
});

test('only Android, with the phone permission denied, runs a voice call without CallKeep', async () => {
  PermissionsAndroid.request.mockResolvedValue('denied');
  await startSystemCall(options);
  expect(CallKeep.setup).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'audio' });
});

test('hanging up on the native screen ends the call', async () => {
  await startSystemCall(options);
  emitCallKeepEvent('endCall');
  expect(options.onEnd).toHaveBeenCalled();
});

test('audio session activation reaches WebRTC', async () => {
  await startSystemCall(options);
  emitCallKeepEvent('didActivateAudioSession');
  expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalled();
});

test('the speaker switch goes through Telecom on Android and InCallManager on iOS', async () => {
  (await startSystemCall(options)).setSpeakerOn(true);
  expect(CallKeep.toggleAudioRouteSpeaker).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('only Android, below API level 30, runs a voice call without CallKeep', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  await startSystemCall(options);
  expect(CallKeep.setup).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('only iOS restores the voice chat mode, without the loudspeaker as its default', async () => {
  const setSessionOptions = jest.spyOn(AudioManager, 'setAudioSessionOptions');
  (await startSystemCall(options)).restoreAudioSession?.();
  const expectedOptions = {
    iosCategory: 'playAndRecord',
    iosMode: 'voiceChat',
    iosOptions: ['allowBluetoothHFP', 'allowBluetoothA2DP'],
  };
  expect(setSessionOptions.mock.calls).toEqual(isAndroid ? [] : [[expectedOptions]]);
});

test('only iOS selects the speaker again when it restores the audio session', async () => {
  const systemCall = await startSystemCall(options);
  systemCall.setSpeakerOn?.(true);
  jest.mocked(InCallManager.setForceSpeakerphoneOn).mockClear();
  systemCall.restoreAudioSession?.();
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('only iOS reports the mute state to CallKeep', async () => {
  (await startSystemCall(options)).setMuted(true);
  expect(CallKeep.setMutedCall).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
