import * as SecureStore from 'expo-secure-store';

import type { SecretStorage } from './types';

// Tokens are refreshed while a lecture or a call continues behind the lock screen.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secretStorage: SecretStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
