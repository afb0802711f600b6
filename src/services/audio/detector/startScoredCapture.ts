import { type Capture, startCapture } from '../capture/startCapture';
import type { CaptureOptions } from '../types';
import type { FrameScorer } from './silero';
import { loadVoiceDetector } from './voiceDetector';

export interface ScoredCaptureOptions extends CaptureOptions {
  /** `probability` is null while the detector is loading or unavailable. Frames stay in order. */
  onFrame: (frame: Int16Array, probability: number | null) => void;
  /** Called as each frame is captured. For a muted frame, `onMutedFrame` replaces `onFrame`. */
  isMuted?: () => boolean;
  onMutedFrame?: () => void;
  /** Called once, after the last frame, whether the capture was stopped or interrupted. */
  onEnd: () => void;
}

/** Captures frames with their speech probability. It does not wait for the detector to load. */
export async function startScoredCapture(options: ScoredCaptureOptions): Promise<Capture> {
  let scoreFrame: FrameScorer | undefined;
  let pendingFrames = Promise.resolve();
  let ending: Promise<void> | undefined;

  loadVoiceDetector().then(
    (detector) => {
      scoreFrame = detector.createScorer();
    },
    () => undefined,
  );

  async function deliverFrame(frame: Int16Array): Promise<void> {
    const probability = await scoreFrame?.(frame).catch(() => null);
    options.onFrame(frame, probability ?? null);
  }

  function end(): Promise<void> {
    ending ??= pendingFrames.then(options.onEnd);
    return ending;
  }

  const capture = await startCapture({
    ...options,
    onFrame(frame) {
      pendingFrames = pendingFrames.then(
        options.isMuted?.() ? options.onMutedFrame : () => deliverFrame(frame),
      );
    },
    onInterruption: () => void end().then(options.onInterruption),
  });

  return {
    async stop() {
      await Promise.all([capture.stop(), end()]);
    },
  };
}
