import './startupStores';

import { AppState } from 'react-native';

import { configureApiClient } from '../api/apiClient';
import { getErrorCodeMessage } from '../i18n/errorMessages';
import { sendPendingDeletions } from '../services/account/pendingDeletions';
import { configureAudioMode } from '../services/audio/audioMode';
import { showToast } from '../services/feedback/toasts';
import { setServices, type Services } from '../services/services';
import { writeFailures } from '../services/storage/deviceStorage';
import { subscribeToReconnection, watchConnectivity } from './connectivityStore';
import { loadPreferences } from './preferencesStore';
import { refreshProfile } from './profileStore';
import { restoreSession } from './sessionStore';

function showWriteFailure(): void {
  showToast({ message: getErrorCodeMessage('storage_write_failed'), tone: 'error' });
}

/** Finishes deletions, and learns what other devices did to the account. */
function refreshAccountState(): void {
  void sendPendingDeletions();
  void refreshProfile();
}

/** Connects the services. Returns the function that removes its subscriptions. */
export function connectServices(services: Services): () => void {
  setServices(services);
  configureApiClient(services.apiUrl);
  configureAudioMode().catch((error: unknown) => services.crashReporter.recordError(error));
  void sendPendingDeletions();
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      refreshAccountState();
    }
  });
  const subscriptions = [
    watchConnectivity(),
    writeFailures.subscribe(showWriteFailure),
    subscribeToReconnection(refreshAccountState),
    () => appStateSubscription.remove(),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Loads what the first screen needs from the device. */
export async function loadSavedState(): Promise<void> {
  await loadPreferences();
  await restoreSession();
}
