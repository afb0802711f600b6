import { playbackQueue } from '../playback/sharedQueue';
import type { TurnEvent } from '../types';

type TurnEventHandler = (event: TurnEvent) => void;

/** Wraps `onEvent` so that no clip starts while a person is speaking. */
export function holdPlaybackDuringTurns(onEvent: TurnEventHandler): TurnEventHandler {
  let releasePlayback: (() => void) | undefined;

  return (event) => {
    if (event.type === 'start') releasePlayback ??= playbackQueue.hold();
    onEvent(event);
    // A `limit` commit is followed at once by the `start` of the same person's next turn.
    if (event.type === 'cancel' || (event.type === 'commit' && event.reason !== 'limit')) {
      releasePlayback?.();
      releasePlayback = undefined;
    }
  };
}
