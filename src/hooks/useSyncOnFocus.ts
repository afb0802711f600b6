import { useFocusEffect } from '@react-navigation/native';

import { synchronize } from '../stores/syncStore';

function requestSync(): void {
  void synchronize();
}

/** Pulls the other devices' changes each time the screen comes into view. */
export function useSyncOnFocus(): void {
  useFocusEffect(requestSync);
}
