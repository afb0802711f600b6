import type { LanguageCode } from '../../constants/languages';
import { type Capture, type CaptureOptions, listenForSegments, toDurationMs } from '../audio';
import type { CaptionPipeline } from './CaptionPipeline';

interface CaptionListenerOptions extends CaptureOptions {
  /** Read for each segment, so that the language can change while listening. */
  getLanguage: () => LanguageCode;
  /** The recorded time of the session before this capture. */
  startOffsetMs?: number;
  /** Receives the recorded time of the session after each frame. */
  onProgress?: (offsetMs: number) => void;
}

/** Feeds `pipeline` with captured speech until the capture is stopped or interrupted. */
export function listenForCaptions(
  pipeline: CaptionPipeline,
  { getLanguage, startOffsetMs = 0, onProgress, ...captureOptions }: CaptionListenerOptions,
): Promise<Capture> {
  let captureStartedAt: number | undefined;

  return listenForSegments({
    ...captureOptions,
    onProgress(durationMs) {
      captureStartedAt ??= Date.now() - durationMs;
      onProgress?.(startOffsetMs + durationMs);
    },
    onSegment({ samples, startSample }) {
      const startMs = toDurationMs(startSample);
      pipeline.pushSegment(samples, {
        sourceLang: getLanguage(),
        startedAt: (captureStartedAt ?? Date.now()) + startMs,
        offsetMs: startOffsetMs + startMs,
      });
    },
    onSilence: () => pipeline.endSentence(),
  });
}
