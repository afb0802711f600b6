import { startScoredCapture } from '../detector/startScoredCapture';
import { loadVoiceDetector } from '../detector/voiceDetector';
import { toFrameCount } from '../pcm';
import { createEchoGuard } from '../playback/echoGuard';
import type { TurnListener, TurnListenerOptions } from '../types';
import { holdPlaybackDuringTurns } from './holdPlaybackDuringTurns';
import { TurnDetector } from './TurnDetector';

const IDLE_FRAME_COUNT = toFrameCount(5 * 60_000);

/** Hands-free: listens until stopped, interrupted or idle, and reports each turn. */
export async function listenForTurns({
  onEvent,
  onIdle,
  ...options
}: TurnListenerOptions): Promise<TurnListener> {
  await loadVoiceDetector();

  let idleFrameCount = 0;
  const detector = new TurnDetector(
    holdPlaybackDuringTurns((event) => {
      idleFrameCount = 0;
      onEvent(event);
    }),
  );

  const capture = await startScoredCapture({
    ...options,
    isMuted: createEchoGuard(),
    onMutedFrame: () => detector.pushMutedFrame(),
    onFrame(frame, probability) {
      detector.pushFrame(frame, probability ?? 0);
      idleFrameCount += 1;
      if (idleFrameCount === IDLE_FRAME_COUNT) void capture.stop().then(onIdle);
    },
    onEnd: () => detector.finishTurn(),
  });

  return { finishTurn: () => detector.finishTurn(), stop: capture.stop };
}
