import { microphonePermission } from '../capture/permission';
import type { RouteMonitor } from './types';

async function countOutputs(): Promise<number> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter((device) => device.kind === 'audiooutput').length;
}

/** A browser names neither the kind of an output nor the active one; it only lists them. */
export const routeMonitor: RouteMonitor = {
  readRoute: () => ({ earphones: 'unknown', canSwitchOutput: false }),
  onChange() {},
  onUnplug(listener) {
    // `mediaDevices` is undefined on an insecure origin.
    if (!navigator.mediaDevices) return;
    let outputCount = 0;
    const updateCount = async () => {
      const previousCount = outputCount;
      outputCount = await countOutputs();
      if (outputCount < previousCount) listener();
    };
    navigator.mediaDevices.addEventListener('devicechange', updateCount);
    // The list is complete only after the microphone permission is granted.
    microphonePermission.subscribe(updateCount);
    void updateCount();
  },
};
