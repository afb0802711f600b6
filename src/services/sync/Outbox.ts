import { randomUUID } from 'expo-crypto';

import { applyChange, batchSchema, splitIntoChunks } from './changes';
import type { Batch, Change } from './changes';
import { getChildPartition, getPartitionKey } from './records';
import type { Refusal, SyncStorage } from './types';

const KEY_PREFIX = 'outbox/';

/** The local changes that the server has not accepted yet, oldest first, one stored value per batch. */
export class Outbox {
  batches: readonly Batch[] = [];

  constructor(private readonly storage: SyncStorage) {}

  async loadBatches(): Promise<void> {
    const keys = await this.storage.listKeys(KEY_PREFIX);
    const batches = await Promise.all(keys.map((key) => this.storage.readValue(key, batchSchema)));
    this.batches = batches.filter((batch) => batch !== undefined).sort((a, b) => a.sequence - b.sequence);
  }

  async addChanges(changes: readonly Change[]): Promise<void> {
    const batches = changes.flatMap(({ collection, parentId, operation, records }) =>
      splitIntoChunks(records).map((chunk) => ({
        id: randomUUID(),
        collection,
        parentId,
        operation,
        records: chunk,
        refusalCode: null,
      })),
    );
    await this.addBatches(batches);
  }

  /** Appends `batches` with their ids, which the server may already have applied. */
  async addBatches(batches: readonly Omit<Batch, 'sequence'>[]): Promise<void> {
    const lastSequence = this.batches.at(-1)?.sequence ?? 0;
    const newBatches = batches
      .filter(({ id }) => !this.batches.some((batch) => batch.id === id))
      .map((batch, index) => ({ ...batch, sequence: lastSequence + index + 1 }));
    await this.storage.writeValues(newBatches.map((batch) => [KEY_PREFIX + batch.id, batch]));
    this.batches = [...this.batches, ...newBatches];
  }

  /** Removes the accepted records of `batch`, and keeps the refused ones with the first refusal's code. */
  async settleBatch(batch: Batch, refusals: readonly Refusal[]): Promise<void> {
    const mergedIds = await this.mergeIntoRefusedBatches(batch);
    const refusedIds = new Set(refusals.map(({ recordId }) => recordId));
    const records = batch.records.filter(({ id }) => refusedIds.has(id) && !mergedIds.has(id));
    await this.replaceBatch({ ...batch, records, refusalCode: refusals.at(0)?.code ?? null });
  }

  /** Drops the refused changes to the records that `deletion` removes, and every change to their children. */
  async dropDeletedRecords(deletion: Change): Promise<void> {
    await this.mergeIntoRefusedBatches({ ...deletion, sequence: Infinity });
    const childKeys = new Set(
      deletion.records
        .map(({ id }) => getChildPartition(deletion.collection, id))
        .filter((partition) => partition !== undefined)
        .map(getPartitionKey),
    );
    await this.removeBatches(this.batches.filter((batch) => childKeys.has(getPartitionKey(batch))));
  }

  async removeBatches(batches: readonly Batch[]): Promise<void> {
    if (batches.length === 0) {
      return;
    }
    const ids = batches.map(({ id }) => id);
    await this.storage.removeValues(ids.map((id) => KEY_PREFIX + id));
    this.batches = this.batches.filter(({ id }) => !ids.includes(id));
  }

  /**
   * Applies `change` to the older refused changes of the same records, and returns those records' ids.
   * Otherwise a refused value would hide the newer one, and overwrite it on retry.
   */
  private async mergeIntoRefusedBatches(change: Change & { sequence: number }): Promise<Set<string>> {
    const mergedIds = new Set<string>();
    for (const batch of this.batches) {
      if (batch.refusalCode === null || batch.sequence >= change.sequence || batch.operation === 'delete') {
        continue;
      }
      const recordsById = new Map(batch.records.map((record) => [record.id, record]));
      const records = change.records.filter(({ id }) => recordsById.has(id));
      if (records.length > 0) {
        applyChange(recordsById, { ...change, records });
        await this.replaceBatch({ ...batch, records: [...recordsById.values()] });
        records.forEach(({ id }) => mergedIds.add(id));
      }
    }
    return mergedIds;
  }

  private async replaceBatch(batch: Batch): Promise<void> {
    if (batch.records.length === 0) {
      return this.removeBatches([batch]);
    }
    await this.storage.writeValues([[KEY_PREFIX + batch.id, batch]]);
    this.batches = this.batches.map((current) => (current.id === batch.id ? batch : current));
  }
}
