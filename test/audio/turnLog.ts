import { toDurationMs } from '../../src/services/audio/pcm';
import type { TurnEvent } from '../../src/services/audio/types';

/** Collects turn events for assertions. */
export function createTurnLog() {
  const events: TurnEvent[] = [];
  const getCommits = () => events.filter((event) => event.type === 'commit');
  return {
    events,
    onEvent: (event: TurnEvent) => void events.push(event),
    getCommits,
    getCommitDurationsMs: () => getCommits().map(({ samples }) => toDurationMs(samples.length)),
    /** Omits the `audio` events. */
    getTypes: () => events.map(({ type }) => type).filter((type) => type !== 'audio'),
  };
}
