/** Calls `listener` with the current state and on every change. Returns the function that stops it. */
export type WatchNetwork = (listener: (isOnline: boolean) => void) => () => void;
