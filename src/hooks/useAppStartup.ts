import { useCallback, useEffect, useState } from 'react';

import type { Services } from '../services/services';
import { connectServices, loadSavedState } from '../stores/startApp';

type StartupStatus = 'loading' | 'ready' | 'failed';

export function useAppStartup(services: Services): { status: StartupStatus; retryStartup: () => void } {
  const [status, setStatus] = useState<StartupStatus>('loading');

  const loadApp = useCallback(() => {
    loadSavedState().then(
      () => setStatus('ready'),
      (error: unknown) => {
        services.crashReporter.recordError(error);
        setStatus('failed');
      },
    );
  }, [services]);

  useEffect(() => {
    const disconnectServices = connectServices(services);
    loadApp();
    return disconnectServices;
  }, [services, loadApp]);

  return { status, retryStartup: loadApp };
}
