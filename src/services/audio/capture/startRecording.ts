import { concatenateSamples, MAX_UTTERANCE_FRAME_COUNT } from '../pcm';
import { playbackQueue } from '../playback/sharedQueue';
import type { CaptureOptions, Recording } from '../types';
import { startCapture } from './startCapture';

/** Records one utterance for push-to-talk. Queued speech waits until the recording ends. */
export async function startRecording(options: CaptureOptions = {}): Promise<Recording> {
  const frames: Int16Array[] = [];
  let stop = () => {};
  const stopRequest = new Promise<void>((resolve) => {
    stop = resolve;
  });

  const capture = await startCapture({
    ...options,
    onFrame(frame) {
      if (frames.length < MAX_UTTERANCE_FRAME_COUNT) frames.push(frame);
      if (frames.length === MAX_UTTERANCE_FRAME_COUNT) stop();
    },
    onInterruption() {
      stop();
      options.onInterruption?.();
    },
  });
  const releasePlayback = playbackQueue.hold();

  const samples = stopRequest.then(async () => {
    await capture.stop();
    releasePlayback();
    return concatenateSamples(frames);
  });
  return { samples, stop };
}
