export type StorageEntry = [key: string, value: string];

/** The device's key-value database: AsyncStorage on phones and IndexedDB on the web. */
export interface KeyValueStorage {
  getItems(keys: string[]): Promise<(string | null)[]>;
  setItems(entries: StorageEntry[]): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Deletes the temporary files that features and pickers have left: photos, downloads, exports, speech. */
export type DeleteCachedFiles = () => void;
