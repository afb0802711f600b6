import type { AudioRoute } from '../types';

export interface RouteMonitor {
  readRoute(): AudioRoute;
  onChange(listener: (route: AudioRoute) => void): void;
  onUnplug(listener: () => void): void;
}
