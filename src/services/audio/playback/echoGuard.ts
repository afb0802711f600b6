import { toFrameCount } from '../pcm';
import { playbackQueue } from './sharedQueue';

/** Covers the output latency and the room's reverberation after a clip ends. */
const ECHO_TAIL_FRAME_COUNT = toFrameCount(320);

/**
 * Phones capture without echo cancellation. Call the returned function once per captured frame:
 * it tells whether that frame may contain the app's own playback.
 */
export function createEchoGuard(): () => boolean {
  let remainingFrameCount = 0;

  return () => {
    if (playbackQueue.getActive()?.isAudibleToMicrophone) {
      remainingFrameCount = ECHO_TAIL_FRAME_COUNT;
      return true;
    }
    remainingFrameCount -= 1;
    return remainingFrameCount >= 0;
  };
}
