import type { Clip, OutputDevice, PlaybackResult } from '../types';

export interface PlayOptions {
  output: OutputDevice;
  speed: number;
  /** Aborting stops the sound and resolves the playback with `stopped`. */
  signal: AbortSignal;
  onStart: () => void;
}

export type PlayClip = (clip: Clip, options: PlayOptions) => Promise<PlaybackResult>;

export type AudioClip = Extract<Clip, { kind: 'audio' }>;
export type PhoneVoiceClip = Extract<Clip, { kind: 'phoneVoice' }>;
