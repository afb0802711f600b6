import { CaptureError } from '../CaptureError';
import { loadSilero } from './loadSilero';
import type { VoiceDetector } from './silero';

let loading: Promise<VoiceDetector> | undefined;

/** Loads the model once. A failed load is attempted again on the next call. */
export function loadVoiceDetector(): Promise<VoiceDetector> {
  loading ??= loadSilero().catch((error: unknown) => {
    loading = undefined;
    throw new CaptureError('detector_unavailable', error);
  });
  return loading;
}

/** Starts loading ahead of the first capture, which reports a failure if it needs the detector. */
export function preloadVoiceDetector(): void {
  loadVoiceDetector().catch(() => undefined);
}
