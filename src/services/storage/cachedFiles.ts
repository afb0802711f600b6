import { Paths } from 'expo-file-system';

import type { DeleteCachedFiles } from './types';

/** expo-asset's copies of the bundled fonts and the voice model, which the running app still uses. */
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

export const deleteCachedFiles: DeleteCachedFiles = () => {
  for (const entry of Paths.cache.list().filter(({ name }) => !name.startsWith(BUNDLED_ASSET_PREFIX))) {
    try {
      entry.delete();
    } catch {
      // iOS keeps protected directories of its own here.
    }
  }
};
