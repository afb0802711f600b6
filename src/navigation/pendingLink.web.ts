import type { PendingLink } from './pendingLinkTypes';

// Onboarding never changes the address, so the address bar itself holds the pending link.
export const pendingLink: PendingLink = {
  watch: () => () => undefined,
  take: async () => window.location.href,
  clear: () => window.history.replaceState(null, '', '/'),
};
