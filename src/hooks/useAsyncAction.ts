import { useState } from 'react';

import { getErrorMessage } from '../i18n/errorMessages';
import { showToast } from '../services/feedback/toasts';

function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}

/** Tracks a request that a control starts. A failure goes to `onError`, by default an error toast. */
export function useAsyncAction(onError: (error: unknown) => void = showErrorToast) {
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      onError(error);
    } finally {
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
