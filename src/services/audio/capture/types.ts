import type { CaptureOptions, MicrophonePermission } from '../types';

export interface InputOptions extends Pick<CaptureOptions, 'source' | 'backgroundNotice'> {
  onSamples: (samples: Float32Array, sampleRate: number) => void;
  onInterruption: () => void;
}

export interface Input {
  close(): Promise<void>;
}

export interface InputDevice {
  canCaptureBrowserTab: boolean;
  /** Asks for the permission when needed. Rejects with a `CaptureError`. */
  open(options: InputOptions): Promise<Input>;
  /** Returns `undetermined` whenever the system would still show its prompt. */
  readPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<boolean>;
}
