/** Keeps the link that opened the app until onboarding is over and a navigator can follow it. */
export interface PendingLink {
  /** Remembers links that arrive during onboarding. Returns the function that stops it. */
  watch(): () => void;
  /** Returns the link once. */
  take(): Promise<string | null>;
  /** Forgets the last location when a session ends, so that the next one starts at the first tab. */
  clear(): void;
}
