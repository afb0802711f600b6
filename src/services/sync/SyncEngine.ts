import { createSerialQueue } from '../../utils/createSerialQueue';
import { applyChange } from './changes';
import type { Batch, Change } from './changes';
import { Outbox } from './Outbox';
import { getPartitionKey } from './records';
import type { Partition, RecordFields } from './records';
import { Replica } from './Replica';
import type { PullPage, Refusal, SyncStorage, SyncTransport } from './types';

export type SyncSnapshot = {
  /** The loaded partitions by partition key: the server's records with the outbox applied. */
  recordsByPartition: Readonly<Record<string, readonly RecordFields[] | undefined>>;
  batches: readonly Batch[];
};

/**
 * Keeps one user's records on the device and exchanges changes with the server.
 *
 * A local edit writes only to the outbox and a pull only to the replica. A batch leaves the outbox after
 * the pull that contains its effect, so the app can stop between any two writes without losing an edit.
 */
export class SyncEngine {
  snapshot: SyncSnapshot = { recordsByPartition: {}, batches: [] };
  private readonly outbox: Outbox;
  private readonly replica: Replica;
  /** The server's answers to the pushed batches that wait for a pull, by batch id. */
  private readonly pushResults = new Map<string, Refusal[]>();
  private readonly enqueue = createSerialQueue();
  private isLoaded = false;
  private isClosed = false;

  constructor(
    storage: SyncStorage,
    private readonly transport: SyncTransport,
    private readonly onSnapshot: (snapshot: SyncSnapshot) => void = () => {},
  ) {
    this.outbox = new Outbox(storage);
    this.replica = new Replica(storage);
  }

  loadRecords(partition: Partition): Promise<readonly RecordFields[]> {
    return this.runTask(async () => {
      if (!this.replica.getRecords(partition)) {
        await this.replica.loadPartition(partition);
        this.publishSnapshot([partition]);
      }
      return this.snapshot.recordsByPartition[getPartitionKey(partition)] ?? [];
    });
  }

  loadBatches(): Promise<readonly Batch[]> {
    return this.runTask(async () => this.outbox.batches);
  }

  /** Resolves when `changes` are stored on the device. */
  commitChanges(changes: readonly Change[]): Promise<void> {
    return this.runTask(async () => {
      await this.outbox.addChanges(changes);
      for (const deletion of changes.filter(({ operation }) => operation === 'delete')) {
        await this.outbox.dropDeletedRecords(deletion);
      }
      this.publishSnapshot(changes);
    });
  }

  /** Appends the batches of another user's outbox. */
  importBatches(batches: readonly Batch[]): Promise<void> {
    return this.runTask(async () => {
      await this.outbox.addBatches(batches);
      this.publishSnapshot(batches);
    });
  }

  resolveRefusals(resolution: 'retry' | 'discard'): Promise<void> {
    return this.runTask(async () => {
      const refusedBatches = this.outbox.batches.filter(({ refusalCode }) => refusalCode !== null);
      if (resolution === 'retry') {
        // New batch ids, because the server repeats its answer for an id that it knows.
        await this.outbox.addChanges(refusedBatches);
      }
      await this.outbox.removeBatches(refusedBatches);
      this.publishSnapshot(refusedBatches);
    });
  }

  /** Pushes the outbox, then pulls. Calls must not overlap. */
  async synchronize(): Promise<void> {
    for (let batch = await this.findUnsentBatch(); batch; batch = await this.findUnsentBatch()) {
      this.pushResults.set(batch.id, await this.transport.pushBatch(batch));
    }
    let hasMore = true;
    while (hasMore) {
      hasMore = await this.pullPage();
    }
    await this.runTask(() => this.settleBatches());
    await this.runTask(() => this.replica.compactPartitions());
  }

  /** Rejects every later call, so that a running `synchronize` sends nothing with another user's token. */
  close(): void {
    this.isClosed = true;
  }

  private findUnsentBatch(): Promise<Batch | undefined> {
    return this.runTask(async () =>
      this.outbox.batches.find(({ id, refusalCode }) => refusalCode === null && !this.pushResults.has(id)),
    );
  }

  /** Returns whether another page follows. */
  private async pullPage(): Promise<boolean> {
    const cursor = await this.runTask(async () => this.replica.cursor);
    const page = await this.transport.pullPage(cursor);
    return this.runTask(async () => {
      if (this.replica.cursor !== cursor) {
        // The replica found an invalid segment during the request and reset its cursor.
        return true;
      }
      if (page.cursor !== cursor) {
        await this.applyPage(page);
      }
      return page.hasMore;
    });
  }

  private async applyPage(page: PullPage): Promise<void> {
    for (const { recordId, ...partition } of page.tombstones) {
      await this.outbox.dropDeletedRecords({
        ...partition,
        operation: 'delete',
        records: [{ id: recordId }],
      });
    }
    this.publishSnapshot(await this.replica.applyPage(page));
  }

  private async settleBatches(): Promise<void> {
    const settledBatches: Batch[] = [];
    try {
      for (const batch of this.outbox.batches) {
        const refusals = this.pushResults.get(batch.id);
        if (refusals) {
          await this.outbox.settleBatch(batch, refusals);
          this.pushResults.delete(batch.id);
          settledBatches.push(batch);
        }
      }
    } finally {
      if (settledBatches.length > 0) {
        this.publishSnapshot(settledBatches);
      }
    }
  }

  private publishSnapshot(changedPartitions: readonly Partition[]): void {
    const recordsByPartition = { ...this.snapshot.recordsByPartition };
    const partitionsByKey = new Map(
      changedPartitions.map((partition) => [getPartitionKey(partition), partition]),
    );
    for (const [key, partition] of partitionsByKey) {
      const serverRecords = this.replica.getRecords(partition);
      if (serverRecords) {
        const recordsById = new Map(serverRecords);
        this.outbox.batches
          .filter((batch) => getPartitionKey(batch) === key)
          .forEach((batch) => applyChange(recordsById, batch));
        recordsByPartition[key] = [...recordsById.values()];
      }
    }
    this.snapshot = { recordsByPartition, batches: this.outbox.batches };
    this.onSnapshot(this.snapshot);
  }

  /** Runs the tasks that use the storage one at a time, in call order. */
  private runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      if (this.isClosed) {
        throw new Error('The sync engine is closed.');
      }
      if (!this.isLoaded) {
        await Promise.all([this.outbox.loadBatches(), this.replica.loadCursor()]);
        this.isLoaded = true;
        this.publishSnapshot([]);
      }
      return task();
    });
  }
}
