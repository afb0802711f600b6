import { useState } from 'react';

/** Tracks whether an asynchronous action is running, and its last error. */
export function useAction() {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function runAction(action: () => Promise<void>): void {
    setIsPending(true);
    setError(null);
    action()
      .catch(setError)
      .finally(() => setIsPending(false));
  }

  return { runAction, isPending, error, clearError: () => setError(null) };
}
