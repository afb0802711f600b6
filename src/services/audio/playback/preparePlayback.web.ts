import type { preparePlayback as prepareNativePlayback } from './preparePlayback';

/** A browser has no audio session to configure. */
export const preparePlayback: typeof prepareNativePlayback = () => Promise.resolve();
