import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { FakeSyncServer } from '../../../test/fakeSyncServer';
import { buildGlossary, buildTerm } from '../../../test/syncRecords';
import { createChanges } from './changes';
import { getPartition, type RecordFields } from './records';
import { SyncEngine } from './SyncEngine';
import { createSyncStorage } from './syncStorage';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };
const SMALL_PAGE_SIZE = 3;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom(
    'addGlossary',
    'addTerm',
    'addTerm',
    'edit',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'interruptedSync',
    'interruptedSync',
    'restart',
  ),
  choice: fc.nat(30),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Edit = { recordId: string; field: string; value: string; deviceIndex: number };

/** A device whose requests, responses and storage writes all fail after `remainingCallCount` of them. */
class Device {
  engine: SyncEngine;
  remainingCallCount = Infinity;
  private readonly storage = createSyncStorage(randomUUID());

  constructor(private readonly server: FakeSyncServer) {
    this.engine = this.createEngine();
  }

  createEngine(): SyncEngine {
    const { storage, server } = this;
    return new SyncEngine(
      {
        ...storage,
        writeValues: (entries) => this.runCall(() => storage.writeValues(entries)),
        removeValues: (keys) => this.runCall(() => storage.removeValues(keys)),
      },
      {
        pushBatch: async (batch) => this.receiveResponse(await this.runCall(() => server.pushBatch(batch))),
        pullPage: async (cursor) => this.receiveResponse(await server.pullPage(cursor)),
      },
    );
  }

  async listRecords(): Promise<RecordFields[]> {
    const glossaries = await this.engine.loadRecords({ collection: 'glossaries', parentId: null });
    const terms = await Promise.all(
      glossaries.map(({ id }) => this.engine.loadRecords({ collection: 'terms', parentId: id })),
    );
    return [...glossaries, ...terms.flat()];
  }

  private receiveResponse<Response>(response: Response): Promise<Response> {
    return this.runCall(async () => response);
  }

  private runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    this.remainingCallCount -= 1;
    return this.remainingCallCount < 0 ? Promise.reject(new Error('interrupted')) : call();
  }
}

/** Runs `steps` on two devices, lets both finish syncing, and returns what the users did. */
async function runScenario(steps: Step[]) {
  await AsyncStorage.clear();
  const server = new FakeSyncServer(SMALL_PAGE_SIZE);
  const devices = [new Device(server), new Device(server)];
  const created: RecordFields[] = [];
  const deletedIds = new Set<unknown>();
  const edits: Edit[] = [];

  for (const { deviceIndex, action, choice } of steps) {
    const device = devices[deviceIndex];
    const records = await device.listRecords();
    const record = records.at(choice % records.length);
    const collection = record?.glossaryId ? 'terms' : 'glossaries';

    if (action === 'sync') {
      await device.engine.synchronize();
    } else if (action === 'interruptedSync') {
      device.remainingCallCount = choice >> 1;
      await device.engine.synchronize().catch(() => undefined);
      device.remainingCallCount = Infinity;
      device.engine = choice % 2 === 0 ? device.engine : device.createEngine();
    } else if (action === 'restart') {
      device.engine = device.createEngine();
    } else if (action === 'addGlossary' || !record) {
      created.push(buildGlossary());
      await device.engine.commitChanges(createChanges('create', 'glossaries', created.slice(-1)));
    } else if (action === 'addTerm') {
      created.push(buildTerm(String(record.glossaryId ?? record.id)));
      await device.engine.commitChanges(createChanges('create', 'terms', created.slice(-1)));
    } else if (action === 'delete') {
      deletedIds.add(record.id);
      await device.engine.commitChanges(createChanges('delete', collection, [record]));
    } else {
      const field = collection === 'glossaries' ? 'name' : ['sourceText', 'targetText'][choice % 2];
      const value = `edit ${edits.length}`;
      edits.push({ recordId: record.id, field, value, deviceIndex });
      const change = { operation: 'update' as const, records: [{ id: record.id, [field]: value }] };
      await device.engine.commitChanges([{ ...getPartition(collection, record), ...change }]);
    }
  }

  for (const device of [...devices, devices[0]]) {
    await device.engine.synchronize();
  }
  const serverRecords = [...server.listRecords('glossaries'), ...server.listRecords('terms')];
  const survivors = created.filter(
    ({ id, glossaryId }) => !deletedIds.has(id) && !deletedIds.has(glossaryId),
  );
  return { server, serverRecords, devices, survivors, edits };
}

function checkProperty(
  assertOutcome: (outcome: Awaited<ReturnType<typeof runScenario>>) => Promise<void> | void,
) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 60, size: 'max' });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => assertOutcome(await runScenario(steps))),
    PROPERTY_OPTIONS,
  );
}

function sortById(records: RecordFields[]): RecordFields[] {
  return [...records].sort((a, b) => a.id.localeCompare(b.id));
}

test('both devices end with the records of the server, before and after a restart', () =>
  checkProperty(async ({ serverRecords, devices }) => {
    for (const device of devices) {
      expect(sortById(await device.listRecords())).toEqual(sortById(serverRecords));
      device.engine = device.createEngine();
      expect(sortById(await device.listRecords())).toEqual(sortById(serverRecords));
      expect(await device.engine.loadBatches()).toEqual([]);
    }
  }));

test('exactly the records that nobody deleted remain', () =>
  checkProperty(({ serverRecords, survivors }) => {
    expect(serverRecords.map(({ id }) => id).sort()).toEqual(survivors.map(({ id }) => id).sort());
  }));

test('every edit of a remaining record is applied once, in the order of its device', () =>
  checkProperty(({ server, survivors, edits }) => {
    const appliedValues = server.appliedBatches.flatMap(({ records }) => records.flatMap(Object.values));
    for (const deviceIndex of [0, 1]) {
      const expectedValues = edits
        .filter(
          (edit) => edit.deviceIndex === deviceIndex && survivors.some(({ id }) => id === edit.recordId),
        )
        .map(({ value }) => value);
      expect(appliedValues.filter((value) => expectedValues.includes(value))).toEqual(expectedValues);
    }
  }));
