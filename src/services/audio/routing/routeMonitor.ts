import { audioRouteModule, type NativeRoute } from '../../../../modules/audio-route';
import type { AudioRoute } from '../types';
import type { RouteMonitor } from './types';

function toAudioRoute(route: NativeRoute | undefined): AudioRoute {
  if (!route) return { earphones: 'unknown', canSwitchOutput: false };
  return { earphones: route.hasEarphones ? 'connected' : 'absent', canSwitchOutput: route.canSwitchOutput };
}

// The module emits `onRouteChange` only when `hasEarphones` changes.
export const routeMonitor: RouteMonitor = {
  readRoute: () => toAudioRoute(audioRouteModule?.getRoute()),
  onChange(listener) {
    audioRouteModule?.addListener('onRouteChange', (route) => listener(toAudioRoute(route)));
  },
  onUnplug(listener) {
    audioRouteModule?.addListener('onRouteChange', (route) => {
      if (!route.hasEarphones) listener();
    });
  },
};
