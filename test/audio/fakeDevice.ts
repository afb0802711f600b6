/**
 * A phone's audio hardware for Jest. It implements the native libraries, so tests run the app's own
 * capture, routing and playback code. test/mockNativeModules.ts installs it.
 */
import type { NativeRoute } from '../../modules/audio-route';
import { createEmitter } from '../../src/utils/createEmitter';

export interface PlayedSound {
  /** The text of a phone voice, or the clip's bytes decoded as UTF-8. */
  content: string;
  device: 'earphones' | 'loudspeaker';
  speed: number;
  isStopped: boolean;
  finish(): void;
}

function createState() {
  return {
    isPermissionGranted: true,
    isRecording: false,
    hasForegroundService: false,
    hasEarphones: false,
    isOverriddenToLoudspeaker: false,
    phoneVoiceLocales: [] as string[],
    playedSounds: [] as PlayedSound[],
  };
}

export const deviceEvents = {
  samples: createEmitter<Float32Array>(),
  interruption: createEmitter<{ type: 'began' }>(),
  route: createEmitter<NativeRoute>(),
};

export const fakeDevice = {
  ...createState(),

  reset(): void {
    fakeDevice.setEarphones(false);
    Object.assign(fakeDevice, createState());
  },

  /** Delivers audio to the microphone, then lets the pipeline process it. */
  async hear(samples: Float32Array): Promise<void> {
    if (fakeDevice.isRecording) deviceEvents.samples.emit(samples);
    await flushPromises();
  },

  async receivePhoneCall(): Promise<void> {
    deviceEvents.interruption.emit({ type: 'began' });
    await flushPromises();
  },

  setEarphones(hasEarphones: boolean): void {
    if (fakeDevice.hasEarphones === hasEarphones) return;
    fakeDevice.hasEarphones = hasEarphones;
    deviceEvents.route.emit({ hasEarphones, canSwitchOutput: true });
  },

  /** Waits for the queue to start a sound, ends it, and waits for the queue to react. */
  async finishSound(): Promise<void> {
    await flushPromises();
    fakeDevice.playedSounds.at(-1)?.finish();
    await flushPromises();
  },
};

export function startSound(sound: Omit<PlayedSound, 'device' | 'isStopped'>, isForcedToLoudspeaker = false) {
  const isOnEarphones =
    fakeDevice.hasEarphones && !fakeDevice.isOverriddenToLoudspeaker && !isForcedToLoudspeaker;
  const playedSound: PlayedSound = {
    ...sound,
    device: isOnEarphones ? 'earphones' : 'loudspeaker',
    isStopped: false,
  };
  fakeDevice.playedSounds.push(playedSound);
  return playedSound;
}

const { setImmediate } = jest.requireActual<typeof import('node:timers')>('node:timers');

/** Runs all pending promise callbacks, also under fake timers. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
