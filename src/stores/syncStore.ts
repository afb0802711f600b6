import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { TermPair } from '../api/generated';
import { createChanges, type Change } from '../services/sync/changes';
import {
  getPartition,
  getPartitionKey,
  type CollectionName,
  type RecordFields,
  type RecordOf,
} from '../services/sync/records';
import { SyncEngine, type SyncSnapshot } from '../services/sync/SyncEngine';
import { SyncScheduler } from '../services/sync/SyncScheduler';
import { createSyncStorage } from '../services/sync/syncStorage';
import { syncTransport } from '../services/sync/syncTransport';
import { copyLocalRecords, moveUnsyncedChanges } from '../services/sync/transfer';
import { subscribeToReconnection, useConnectivityStore } from './connectivityStore';
import { registerUserStore } from './userStores';

const POLL_INTERVAL_MS = 60_000;
const SUMMARY_POLL_INTERVAL_MS = 2_000;
/** The server's limit for `terms` in a translation request. */
const MAX_UNSYNCED_TERM_COUNT = 500;

type SyncState = SyncSnapshot & { engine: SyncEngine | null };
export type NewRecord<Name extends CollectionName> = Omit<RecordOf<Name>, 'id' | 'createdAt'>;

const INITIAL_STATE: SyncState = { engine: null, recordsByPartition: {}, batches: [] };

export const useSyncStore = create<SyncState>(() => INITIAL_STATE);

let scheduler: SyncScheduler | undefined;
let stopListening: (() => void) | undefined;

function getEngine(): SyncEngine {
  const { engine } = useSyncStore.getState();
  if (!engine) {
    throw new Error('Synced records need a signed-in user.');
  }
  return engine;
}

/** Returns undefined until the partition is loaded. */
export function selectRecords<Name extends CollectionName>(
  state: SyncSnapshot,
  collection: Name,
  parentId: string | null = null,
) {
  const records = state.recordsByPartition[getPartitionKey({ collection, parentId })];
  return records as readonly RecordOf<Name>[] | undefined;
}

/** Returns the records in no particular order, or undefined while they load. Terms and utterances need `parentId`. */
export function useRecords<Name extends CollectionName>(collection: Name, parentId: string | null = null) {
  const engine = useSyncStore((state) => state.engine);
  useEffect(() => {
    // A closed engine rejects, and its successor runs this effect again.
    engine?.loadRecords({ collection, parentId }).catch(() => undefined);
  }, [engine, collection, parentId]);
  return useSyncStore((state) => selectRecords(state, collection, parentId));
}

export async function loadRecords<Name extends CollectionName>(
  collection: Name,
  parentId: string | null = null,
) {
  return (await getEngine().loadRecords({ collection, parentId })) as readonly RecordOf<Name>[];
}

/** Pushes and pulls now, if online. It never rejects: a failed run is retried later. */
export async function synchronize(): Promise<void> {
  await scheduler?.requestRun();
}

/** Resolves when `changes` are stored on the device; they reach the server in the background. */
export async function commitChanges(changes: readonly Change[]): Promise<void> {
  const engine = getEngine();
  await engine.commitChanges(changes);
  await loadChangedTerms(engine);
  void synchronize();
}

/** A rejection handler for the writes below: the app has already shown the failed device write. */
export function ignoreShownFailure(): void {}

/** Gives each record a new id, so passing a deleted record undoes its deletion. */
export async function createRecords<Name extends CollectionName>(
  collection: Name,
  newRecords: readonly NewRecord<Name>[],
): Promise<RecordOf<Name>[]> {
  const createdAt = new Date().toISOString();
  const records: RecordFields[] = newRecords.map((fields) => ({ createdAt, ...fields, id: randomUUID() }));
  await commitChanges(createChanges('create', collection, records));
  return records as RecordOf<Name>[];
}

/** Sends only the `fields` that differ from `record`, so another device's edit of the others survives. */
export async function updateRecord<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
  fields: Partial<NewRecord<Name>>,
): Promise<void> {
  const currentFields: RecordFields = record;
  const changedFields = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(currentFields[name]),
  );
  if (changedFields.length > 0) {
    const records = [{ ...Object.fromEntries(changedFields), id: record.id }];
    await commitChanges([{ ...getPartition(collection, record), operation: 'update', records }]);
  }
}

export function deleteRecords<Name extends CollectionName>(
  collection: Name,
  records: readonly RecordOf<Name>[],
): Promise<void> {
  return commitChanges(createChanges('delete', collection, records));
}

export async function resolveRefusals(resolution: 'retry' | 'discard'): Promise<void> {
  await getEngine().resolveRefusals(resolution);
  void synchronize();
}

/** Returns the newest terms of active glossaries whose creation or edit the server may not have. */
export function getUnsyncedTerms(): TermPair[] {
  const state = useSyncStore.getState();
  const activeGlossaries = selectRecords(state, 'glossaries')?.filter(({ active }) => active) ?? [];
  return activeGlossaries
    .flatMap((glossary) => {
      const batches = state.batches.filter(({ parentId }) => parentId === glossary.id);
      const ids = new Set(batches.flatMap(({ records }) => records.map(({ id }) => id)));
      return ids.size === 0
        ? []
        : (selectRecords(state, 'terms', glossary.id)?.filter(({ id }) => ids.has(id)) ?? []);
    })
    .slice(-MAX_UNSYNCED_TERM_COUNT)
    .map(({ sourceLang, sourceText, targetLang, targetText }) => ({
      sourceLang,
      sourceText,
      targetLang,
      targetText,
    }));
}

function getPollIntervalMs(): number {
  const conversations = selectRecords(useSyncStore.getState(), 'conversations');
  const isSummaryPending = conversations?.some(({ summaryState }) => summaryState === 'pending');
  return isSummaryPending ? SUMMARY_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

function canSynchronize(): boolean {
  const hasUnsentChanges = useSyncStore.getState().batches.some(({ refusalCode }) => refusalCode === null);
  return (
    useConnectivityStore.getState().isOnline && (AppState.currentState !== 'background' || hasUnsentChanges)
  );
}

function startSync(userId: string): void {
  stopSync();
  const engine = new SyncEngine(createSyncStorage(userId), syncTransport, (snapshot) => {
    if (useSyncStore.getState().engine === engine) {
      useSyncStore.setState(snapshot);
    }
  });
  useSyncStore.setState({ engine });
  scheduler = new SyncScheduler({
    synchronize: () => engine.synchronize(),
    canRun: canSynchronize,
    getPollIntervalMs,
  });

  const unsubscribe = subscribeToReconnection(synchronize);
  const subscription = AppState.addEventListener('change', (status) => status === 'active' && synchronize());
  stopListening = () => {
    unsubscribe();
    subscription.remove();
  };

  preloadRecords(engine).then(synchronize, synchronize);
}

/** Loads the lists without delaying the first screen. */
async function preloadRecords(engine: SyncEngine): Promise<void> {
  for (const collection of ['memories', 'glossaries', 'conversations'] as const) {
    await engine.loadRecords({ collection, parentId: null });
  }
  await loadChangedTerms(engine);
}

/** `getUnsyncedTerms` is synchronous, so it needs these glossaries in memory. */
async function loadChangedTerms(engine: SyncEngine): Promise<void> {
  for (const batch of engine.snapshot.batches.filter(({ collection }) => collection === 'terms')) {
    await engine.loadRecords(batch);
  }
}

function stopSync(): void {
  stopListening?.();
  stopListening = undefined;
  scheduler?.stop();
  useSyncStore.getState().engine?.close();
  useSyncStore.setState(INITIAL_STATE);
}

registerUserStore({
  load: startSync,
  reset: stopSync,
  async transfer({ sourceUserId, reason }) {
    const source = new SyncEngine(createSyncStorage(sourceUserId), syncTransport);
    await (reason === 'merge' ? moveUnsyncedChanges : copyLocalRecords)(source, getEngine());
    void synchronize();
  },
});
