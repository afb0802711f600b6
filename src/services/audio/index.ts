import { inputDevice } from './capture/inputDevice';

export {
  microphonePermission,
  refreshMicrophonePermission,
  requestMicrophonePermission,
} from './capture/permission';
export type { Capture } from './capture/startCapture';
export { startRecording } from './capture/startRecording';
export { CaptureError, getCaptureErrorCode } from './CaptureError';
export { preloadVoiceDetector } from './detector/voiceDetector';
export { concatenateSamples, SAMPLE_RATE, toDurationMs, toPcmBytes, toSampleCount } from './pcm';
export { listPhoneVoiceLanguages } from './playback/phoneVoice';
export { playbackQueue } from './playback/sharedQueue';
export { getAudioRoute, subscribeToAudioRoute } from './routing/audioRoute';
export { chooseOutput } from './routing/chooseOutput';
export { listenForSegments } from './segments/listenForSegments';
export type { Segment } from './segments/Segmenter';
export { transcribeSamples } from './transcribeSamples';
export { listenForTurns } from './turns/listenForTurns';
export { recordTurn } from './turns/recordTurn';
export type * from './types';

export const { canCaptureBrowserTab } = inputDevice;
