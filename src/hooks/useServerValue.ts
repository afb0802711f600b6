import { useCallback, useEffect, useState } from 'react';

import { getErrorCode } from '../api/ApiError';
import { getErrorMessage } from '../i18n/errorMessages';
import { showToast } from '../services/feedback/toasts';

type Request<Value> = () => Promise<{ data: Value }>;

/** Loads a value that only the server holds. `load` must be stable; `value` is undefined until it answers. */
export function useServerValue<Value>(load: Request<Value>) {
  const [value, setValue] = useState<Value>();
  const [loadErrorCode, setLoadErrorCode] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const loadValue = useCallback(() => {
    load().then(
      ({ data }) => setValue(data),
      (error) => setLoadErrorCode(getErrorCode(error)),
    );
  }, [load]);

  useEffect(loadValue, [loadValue]);

  function reload() {
    setLoadErrorCode(null);
    loadValue();
  }

  /** Replaces the value with the response and returns it. A failure is shown, and returns undefined. */
  async function submit(request: Request<Value>): Promise<Value | undefined> {
    setIsSubmitting(true);
    try {
      const { data } = await request();
      setValue(data);
      return data;
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
      // The server may have applied the request, or may hold a newer value from another device.
      loadValue();
      return undefined;
    } finally {
      setIsSubmitting(false);
    }
  }

  return { value, loadErrorCode, reload, isSubmitting, submit };
}
