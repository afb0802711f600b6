import { useSyncExternalStore } from 'react';

import { type ActivePlayback, playbackQueue } from '../services/audio';

export function useActivePlayback(): ActivePlayback | null {
  return useSyncExternalStore(playbackQueue.subscribe, playbackQueue.getActive);
}
