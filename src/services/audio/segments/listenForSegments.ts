import type { Capture } from '../capture/startCapture';
import { startScoredCapture } from '../detector/startScoredCapture';
import { toDurationMs } from '../pcm';
import type { CaptureOptions } from '../types';
import { Segmenter, type SegmenterListener } from './Segmenter';

export interface SegmentListenerOptions extends CaptureOptions, SegmenterListener {
  /** Receives the captured duration after each frame. Unlike a timer, it runs in the background. */
  onProgress?: (durationMs: number) => void;
}

/** Captures without gaps, also during playback, and reports segments of speech. */
export function listenForSegments(options: SegmentListenerOptions): Promise<Capture> {
  const segmenter = new Segmenter(options);
  let sampleCount = 0;

  return startScoredCapture({
    ...options,
    onFrame(frame, probability) {
      segmenter.pushFrame(frame, probability);
      sampleCount += frame.length;
      options.onProgress?.(toDurationMs(sampleCount));
    },
    onEnd: () => segmenter.flush(),
  });
}
