import { useState } from 'react';

import { startGuestSession } from '../../../stores/sessionStore';

/** Creates the guest account. On success the app leaves onboarding, so only failure needs state. */
export function useGuestSignUp() {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function signUp(copyPreviousData: boolean): void {
    setIsPending(true);
    setError(null);
    startGuestSession({ copyPreviousData }).catch((signUpError: unknown) => {
      setError(signUpError);
      setIsPending(false);
    });
  }

  return { signUp, isPending, error };
}
