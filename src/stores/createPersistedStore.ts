import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { createStoredValue, type ValueFormat } from '../services/storage/storedValue';
import { getCurrentUserId, registerUserStore } from './userStores';

interface PersistedStoreOptions<State> extends ValueFormat<State> {
  /** Unique among stores; it is the storage key. */
  name: string;
  initialState: State;
  /** False for a cache of server data, which is not carried over to another account. */
  isTransferable?: boolean;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State & { isLoaded: boolean }>>;

/**
 * Creates a zustand store whose state is saved for the current user on every change.
 * The state is plain data: write actions as functions that call `setState`.
 */
export function createPersistedStore<State extends object>({
  name,
  initialState,
  isTransferable = true,
  ...format
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const storedValue = createStoredValue(`store.${name}`, format);
  const useStore = create(() => ({ ...initialState, isLoaded: false }));

  useStore.subscribe(({ isLoaded, ...state }, previous) => {
    const userId = getCurrentUserId();
    if (userId !== null && isLoaded && previous.isLoaded) {
      // The failure is shown through `writeFailures`, and the next change writes the whole state again.
      storedValue.write(userId, state as State).catch(() => undefined);
    }
  });

  registerUserStore({
    async load(userId) {
      const storedState = await storedValue.read(userId);
      if (userId === getCurrentUserId()) {
        useStore.setState((state) => ({ ...state, ...storedState, isLoaded: true }));
      }
    },
    reset: () => useStore.setState({ ...initialState, isLoaded: false }, true),
    async transfer({ sourceUserId }) {
      if (isTransferable) {
        const sourceState = await storedValue.read(sourceUserId);
        useStore.setState((state) => ({ ...state, ...sourceState }));
      }
    },
  });

  return useStore;
}
