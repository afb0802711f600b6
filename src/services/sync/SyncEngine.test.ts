import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeSyncServer } from '../../../test/fakeSyncServer';
import { buildGlossary, buildTerm } from '../../../test/syncRecords';
import { createChanges, type Change } from './changes';
import type { Partition } from './records';
import { SyncEngine } from './SyncEngine';
import { createSyncStorage } from './syncStorage';
import { copyLocalRecords, moveUnsyncedChanges } from './transfer';

const GLOSSARIES: Partition = { collection: 'glossaries', parentId: null };
const glossary = buildGlossary();
const TERMS: Partition = { collection: 'terms', parentId: glossary.id };

let server: FakeSyncServer;
let engine: SyncEngine;

/** A second call with the same `deviceName` restarts that device. */
function startEngine(deviceName = 'phone', transport = server): SyncEngine {
  return new SyncEngine(createSyncStorage(deviceName), transport);
}

function createRename(name: string): Change[] {
  return [{ ...GLOSSARIES, operation: 'update', records: [{ id: glossary.id, name }] }];
}

async function commitAndSynchronize(changes: Change[], target = engine): Promise<void> {
  await target.commitChanges(changes);
  await target.synchronize();
}

async function readStoredText(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  server = new FakeSyncServer();
  engine = startEngine();
  await engine.loadRecords(GLOSSARIES);
  await commitAndSynchronize(createChanges('create', 'glossaries', [glossary]));
});

test('an offline edit survives a restart and then reaches the server', async () => {
  await engine.commitChanges(createRename('Dock'));

  const restarted = startEngine();
  expect(await restarted.loadRecords(GLOSSARIES)).toMatchObject([{ name: 'Dock' }]);
  await restarted.synchronize();

  expect(server.listRecords('glossaries')).toMatchObject([{ name: 'Dock' }]);
  expect(await restarted.loadBatches()).toEqual([]);
});

test('an edit stays visible while a pull brings an older value', async () => {
  await server.pushBatch({ ...createRename('Remote')[0], id: 'remote', sequence: 1, refusalCode: null });
  const pullPage = server.pullPage.bind(server);
  jest.spyOn(server, 'pullPage').mockImplementationOnce(async (cursor) => {
    await engine.commitChanges(createRename('Local'));
    return pullPage(cursor);
  });

  await engine.synchronize();

  expect(await engine.loadRecords(GLOSSARIES)).toMatchObject([{ name: 'Local' }]);
});

test('a failed device write rejects and changes nothing', async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

  await expect(engine.commitChanges(createRename('Dock'))).rejects.toThrow('disk full');

  expect(await engine.loadRecords(GLOSSARIES)).toEqual([glossary]);
});

test('20,000 terms upload in pages and fit the limit for stored values', async () => {
  const terms = Array.from({ length: 20_000 }, () =>
    buildTerm(glossary.id, { note: '용접 부위'.repeat(10) }),
  );

  await commitAndSynchronize(createChanges('create', 'terms', terms));

  expect(Math.max(...server.appliedBatches.map(({ records }) => records.length))).toBeLessThanOrEqual(1_000);
  expect(await startEngine().loadRecords(TERMS)).toHaveLength(20_000);
});

test('a deleted glossary leaves no text on the device', async () => {
  await commitAndSynchronize(createChanges('create', 'terms', [buildTerm(glossary.id)]));

  await commitAndSynchronize(createChanges('delete', 'glossaries', [glossary]));

  expect(await readStoredText()).not.toMatch(/Shipyard|welding/);
});

test('many edits do not accumulate stored values', async () => {
  for (let index = 0; index < 100; index += 1) {
    await commitAndSynchronize(createRename(`Name ${index}`));
  }

  expect((await AsyncStorage.getAllKeys()).length).toBeLessThan(50);
  expect(await startEngine().loadRecords(GLOSSARIES)).toMatchObject([{ name: 'Name 99' }]);
});

test('a corrupt stored value is restored by the next pull', async () => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiSet(keys.filter((key) => key.includes('/records/')).map((key) => [key, '{']));

  const restarted = startEngine();
  await restarted.loadRecords(GLOSSARIES);
  await restarted.synchronize();

  expect(await restarted.loadRecords(GLOSSARIES)).toEqual([glossary]);
});

test('two browser tabs that share a storage both keep their edits', async () => {
  const secondTab = startEngine();
  await secondTab.loadBatches();
  await engine.commitChanges(createChanges('create', 'terms', [buildTerm(glossary.id)]));
  await secondTab.commitChanges(createChanges('create', 'terms', [buildTerm(glossary.id)]));

  await startEngine().synchronize();

  expect(server.listRecords('terms')).toHaveLength(2);
});

test('a closed engine sends nothing', async () => {
  await engine.commitChanges(createRename('Dock'));

  engine.close();

  await expect(engine.synchronize()).rejects.toThrow('closed');
  expect(server.listRecords('glossaries')).toEqual([glossary]);
});

describe('a refused term', () => {
  const term = buildTerm(glossary.id, { targetText: 'refused' });

  beforeEach(async () => {
    server.getRefusalCode = (fields) => (fields.targetText === 'refused' ? 'glossary_full' : undefined);
    await commitAndSynchronize(createChanges('create', 'terms', [term]));
  });

  test('stays on the device with its code after a restart', async () => {
    const restarted = startEngine();

    expect(await restarted.loadRecords(TERMS)).toEqual([term]);
    expect(await restarted.loadBatches()).toMatchObject([{ refusalCode: 'glossary_full' }]);
  });

  test('does not block later changes', async () => {
    await commitAndSynchronize(createRename('Dock'));

    expect(server.listRecords('glossaries')).toMatchObject([{ name: 'Dock' }]);
  });

  test('is retried with the edits that followed it', async () => {
    await commitAndSynchronize([
      { ...TERMS, operation: 'update', records: [{ id: term.id, targetText: 'weld' }] },
    ]);

    await engine.resolveRefusals('retry');
    await engine.synchronize();

    expect(server.listRecords('terms')).toEqual([{ ...term, targetText: 'weld' }]);
    expect(await engine.loadBatches()).toEqual([]);
  });

  test('disappears when it is discarded', async () => {
    await engine.resolveRefusals('discard');

    expect(await engine.loadRecords(TERMS)).toEqual([]);
  });

  test.each([
    ['terms', term],
    ['glossaries', glossary],
  ] as const)('leaves the outbox with a deletion in %s', async (collection, record) => {
    await commitAndSynchronize(createChanges('delete', collection, [record]));

    expect(await engine.loadBatches()).toEqual([]);
  });
});

describe('a change of account', () => {
  test('continues the unsynced edits of a merged guest', async () => {
    await engine.commitChanges(createRename('Dock'));
    const account = startEngine('account');

    await moveUnsyncedChanges(engine, account);
    await account.synchronize();

    expect(await account.loadRecords(GLOSSARIES)).toEqual([{ ...glossary, name: 'Dock' }]);
  });

  test('copies synced and unsynced records under new ids', async () => {
    await engine.commitChanges(createChanges('create', 'terms', [buildTerm(glossary.id)]));
    const newServer = new FakeSyncServer();
    const account = startEngine('account', newServer);

    await copyLocalRecords(engine, account);
    await account.synchronize();

    const [copy] = newServer.listRecords('glossaries');
    expect(copy.id).not.toBe(glossary.id);
    expect(newServer.listRecords('terms')).toMatchObject([{ glossaryId: copy.id, targetText: 'welding' }]);
  });
});
