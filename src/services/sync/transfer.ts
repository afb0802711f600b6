import { randomUUID } from 'expo-crypto';

import { createChanges } from './changes';
import { getChildPartition } from './records';
import type { CollectionName, RecordFields } from './records';
import type { SyncEngine } from './SyncEngine';

const ROOT_COLLECTIONS: CollectionName[] = ['conversations', 'glossaries', 'memories'];

/** Continues the outbox of `source` in `target`, after the server has moved the source's records. */
export async function moveUnsyncedChanges(source: SyncEngine, target: SyncEngine): Promise<void> {
  await target.importBatches(await source.loadBatches());
}

/** Creates every record of `source` in `target` under a new id, because the old ids stay taken on the server. */
export async function copyLocalRecords(source: SyncEngine, target: SyncEngine): Promise<void> {
  for (const collection of ROOT_COLLECTIONS) {
    for (const record of await source.loadRecords({ collection, parentId: null })) {
      const copy = copyRecord(record);
      const changes = createChanges('create', collection, [copy]);
      const childPartition = getChildPartition(collection, record.id);
      if (childPartition) {
        const parentField = collection === 'glossaries' ? 'glossaryId' : 'conversationId';
        const children = await source.loadRecords(childPartition);
        const childCopies = children.map((child) => ({ ...copyRecord(child), [parentField]: copy.id }));
        changes.push(...createChanges('create', childPartition.collection, childCopies));
      }
      await target.commitChanges(changes);
    }
  }
}

function copyRecord(record: RecordFields): RecordFields {
  const copy = { ...record, id: randomUUID() };
  // A pending summary would start before the transcript has arrived; a failed one offers a retry.
  return record.summaryState === 'pending' ? { ...copy, summaryState: 'failed' } : copy;
}
