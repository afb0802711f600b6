import './startupStores';

import { configureApiClient } from '../api/apiClient';
import { getErrorCodeMessage } from '../i18n/errorMessages';
import { showToast } from '../services/feedback/toasts';
import { setServices, type Services } from '../services/services';
import { writeFailures } from '../services/storage/deviceStorage';
import { watchConnectivity } from './connectivityStore';
import { loadPreferences } from './preferencesStore';
import { restoreSession } from './sessionStore';

function showWriteFailure(): void {
  showToast({ message: getErrorCodeMessage('storage_write_failed'), tone: 'error' });
}

/** Connects the services. Returns the function that removes its subscriptions. */
export function connectServices(services: Services): () => void {
  setServices(services);
  configureApiClient(services.apiUrl);
  const subscriptions = [watchConnectivity(), writeFailures.subscribe(showWriteFailure)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Loads what the first screen needs from the device. */
export async function loadSavedState(): Promise<void> {
  await loadPreferences();
  await restoreSession();
}
