import type { DeleteCachedFiles } from './types';

// The web build holds its temporary files in memory.
export const deleteCachedFiles: DeleteCachedFiles = () => undefined;
