import { createStore, delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from './types';

const store = createStore('maju', 'values');

export const keyValueStorage: KeyValueStorage = {
  async getItems(keys) {
    const values = await getMany<string | undefined>(keys, store);
    return values.map((value) => value ?? null);
  },
  setItems: (entries) => setMany(entries, store),
  removeItems: (keys) => delMany(keys, store),
  getAllKeys: () => getKeys<string>(store),
};
