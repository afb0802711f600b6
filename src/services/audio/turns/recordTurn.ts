import { startScoredCapture } from '../detector/startScoredCapture';
import type { TurnOptions, TurnRecording } from '../types';
import { holdPlaybackDuringTurns } from './holdPlaybackDuringTurns';
import { ManualTurnDetector } from './ManualTurnDetector';

/** Tap-to-talk: streams one turn until the caller ends it. */
export async function recordTurn({ onEvent, ...options }: TurnOptions): Promise<TurnRecording> {
  const detector = new ManualTurnDetector(holdPlaybackDuringTurns(onEvent));
  let isCancelled = false;

  const capture = await startScoredCapture({
    ...options,
    onFrame: (frame, probability) => detector.pushFrame(frame, probability),
    onEnd: () => (isCancelled ? detector.cancelTurn() : detector.finishTurn()),
  });
  detector.openTurn();

  return {
    finish: capture.stop,
    cancel() {
      isCancelled = true;
      return capture.stop();
    },
  };
}
