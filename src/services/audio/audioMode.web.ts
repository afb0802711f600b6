import type { ConfigureAudioMode } from './types';

/** A browser has no audio session to configure. */
export const configureAudioMode: ConfigureAudioMode = async () => {};
