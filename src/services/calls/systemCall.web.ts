import type { StartSystemCall } from './types';

/** A browser has no call screen, and plays on the output that the system selects. */
export const startSystemCall: StartSystemCall = () =>
  Promise.resolve({ setMuted: () => undefined, reportConnected: () => undefined, end: () => undefined });
