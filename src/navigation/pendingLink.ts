import * as Linking from 'expo-linking';

import type { PendingLink } from './pendingLinkTypes';

/** Undefined while the link that launched the app is still the pending one. */
let pendingUrl: string | null | undefined;

export const pendingLink: PendingLink = {
  watch() {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      pendingUrl = url;
    });
    return () => subscription.remove();
  },
  async take() {
    const url = pendingUrl === undefined ? await Linking.getInitialURL() : pendingUrl;
    pendingUrl = null;
    return url;
  },
  clear() {
    pendingUrl = null;
  },
};
