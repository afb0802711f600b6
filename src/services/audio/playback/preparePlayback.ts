import { configureAudioMode } from '../audioSession';

/** Call before a player outside the queue starts: iOS otherwise obeys the silent switch. */
export const preparePlayback: () => Promise<void> = configureAudioMode;
