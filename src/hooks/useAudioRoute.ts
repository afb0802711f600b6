import { useSyncExternalStore } from 'react';

import { type AudioRoute, getAudioRoute, subscribeToAudioRoute } from '../services/audio';

export function useAudioRoute(): AudioRoute {
  return useSyncExternalStore(subscribeToAudioRoute, getAudioRoute);
}
