/** The parts of the native audio libraries that the app calls, backed by `fakeDevice`. */
import type { SpeechOptions } from 'expo-speech';
import { Platform } from 'react-native';

import type { NativeRoute } from '../../modules/audio-route';
import type { VoiceDetector } from '../../src/services/audio/detector/silero';
import { measureLevelDb, SAMPLE_RATE } from '../../src/services/audio/pcm';
import { deviceEvents, fakeDevice, type PlayedSound, startSound } from './fakeDevice';

const SUCCESS = { status: 'success' };
const SPEECH_LEVEL_DB = -50;

let clipFileContent = '';
let speechSound: PlayedSound | undefined;
let loudspeakerSound: PlayedSound | undefined;

export const clipFile = {
  withClipFile<Result>(clip: { bytes: Uint8Array }, playFile: (uri: string) => Result): Result {
    clipFileContent = Buffer.from(clip.bytes).toString();
    return playFile('file:///clip.wav');
  },
};

class AudioRecorder {
  private unsubscribe?: () => void;

  onAudioReady(_options: unknown, callback: (event: unknown) => void) {
    this.unsubscribe = deviceEvents.samples.subscribe((samples) =>
      callback({
        numFrames: samples.length,
        buffer: { sampleRate: SAMPLE_RATE, getChannelData: () => samples },
      }),
    );
    return SUCCESS;
  }

  clearOnAudioReady() {
    this.unsubscribe?.();
  }

  onError() {}

  clearOnError() {}

  async start() {
    fakeDevice.isRecording = true;
    return SUCCESS;
  }

  async stop() {
    fakeDevice.isRecording = false;
    return SUCCESS;
  }
}

export const audioApi = {
  AudioRecorder,
  AudioManager: {
    setAudioSessionOptions() {},
    async setAudioSessionActivity() {},
    observeAudioInterruptions() {},
    addSystemEventListener: (_name: string, listener: (event: { type: 'began' }) => void) => ({
      remove: deviceEvents.interruption.subscribe(listener),
    }),
  },
  RecordingNotificationManager: {
    show: async () => void (fakeDevice.hasForegroundService = true),
    hide: async () => void (fakeDevice.hasForegroundService = false),
    addEventListener: () => ({ remove() {} }),
  },
};

async function readPermission() {
  return { granted: fakeDevice.isPermissionGranted, canAskAgain: false };
}

function createAudioPlayer() {
  let emitStatus: (status: object) => void = () => {};
  let speed = 1;
  let sound: PlayedSound | undefined;
  return {
    addListener: (_name: string, listener: typeof emitStatus) => (emitStatus = listener),
    setPlaybackRate: (rate: number) => (speed = rate),
    play() {
      sound = startSound({
        content: clipFileContent,
        speed,
        finish: () => emitStatus({ didJustFinish: true }),
      });
      emitStatus({ playing: true, timeControlStatus: 'playing' });
    },
    pause() {
      if (sound) sound.isStopped = true;
    },
    remove() {},
    release() {},
  };
}

export const expoAudio = {
  createAudioPlayer,
  setAudioModeAsync: async () => {},
  getRecordingPermissionsAsync: readPermission,
  requestRecordingPermissionsAsync: readPermission,
};

export const expoSpeech = {
  getAvailableVoicesAsync: async () => fakeDevice.phoneVoiceLocales.map((language) => ({ language })),
  speak(text: string, options: SpeechOptions) {
    speechSound = startSound({ content: text, speed: options.rate ?? 1, finish: () => options.onDone?.() });
    options.onStart?.();
  },
  async stop() {
    if (speechSound) speechSound.isStopped = true;
  },
};

const iosAudioRoute = {
  overrideToLoudspeaker: async () => void (fakeDevice.isOverriddenToLoudspeaker = true),
  clearOverride: async () => void (fakeDevice.isOverriddenToLoudspeaker = false),
  async preferBuiltInMicrophone() {},
};

const androidAudioRoute = {
  hasHeadsetMicrophone: () => false,
  playOnLoudspeaker: (_uri: string, speed: number) =>
    new Promise<void>((finish) => {
      loudspeakerSound = startSound({ content: clipFileContent, speed, finish }, true);
    }),
  async stopLoudspeaker() {
    if (!loudspeakerSound) return;
    loudspeakerSound.isStopped = true;
    loudspeakerSound.finish();
  },
};

export const audioRoute = {
  audioRouteModule: {
    platform: Platform.OS,
    getRoute: () => ({ hasEarphones: fakeDevice.hasEarphones, canSwitchOutput: true }),
    addListener: (_name: string, listener: (route: NativeRoute) => void) => ({
      remove: deviceEvents.route.subscribe(listener),
    }),
    ...(Platform.OS === 'ios' ? iosAudioRoute : androidAudioRoute),
  },
};

/** Scores any audible frame as speech. `npm run bench:turns` and the browser tests run Silero itself. */
export const silero = {
  loadSilero: async (): Promise<VoiceDetector> => ({
    createScorer: () => async (frame) => (measureLevelDb(frame) > SPEECH_LEVEL_DB ? 0.99 : 0.01),
  }),
};
