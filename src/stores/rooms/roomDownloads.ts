import { registerUserStore } from '../userStores';

// Imported at startup, so that account deletion also removes the files of an earlier app session.
registerUserStore({
  reset: () => undefined,
  wipe: async () => (await import('../../services/rooms/saveFile')).deleteDownloads(),
});
