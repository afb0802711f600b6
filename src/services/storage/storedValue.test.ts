import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { openUserStorage, wipeUserStorage, writeFailures, writeItems } from './deviceStorage';
import { createStoredValue } from './storedValue';

const title = createStoredValue('title', { version: 1, schema: z.string() });

beforeEach(() => openUserStorage('a'));

test('each user has a separate value', async () => {
  await title.write('a', 'first');
  await title.write('b', 'second');

  expect([await title.read('a'), await title.read('b')]).toEqual(['first', 'second']);
});

test.each(['{not json', '{"version":1,"data":7}'])('the stored text %s reads as null', async (text) => {
  await writeItems('a', [['title', text]]);

  expect(await title.read('a')).toBeNull();
});

test('a value of an earlier version is migrated', async () => {
  await title.write('a', 'first');
  const titles = createStoredValue('title', {
    version: 2,
    schema: z.array(z.string()),
    migrate: (data) => [data],
  });

  expect(await titles.read('a')).toEqual(['first']);
});

test('the size limit counts UTF-8 bytes', async () => {
  await expect(title.write('a', 'a'.repeat(200_000))).resolves.toBeUndefined();
  await expect(title.write('a', '가'.repeat(200_000))).rejects.toThrow(RangeError);
});

test('a failed write is reported and rejects', async () => {
  const error = new Error('database or disk is full');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(error);
  const onFailure = jest.fn();
  writeFailures.subscribe(onFailure);

  await expect(title.write('a', 'first')).rejects.toBe(error);

  expect(onFailure).toHaveBeenCalledWith(error);
});

test("a wipe removes only that user's values", async () => {
  await title.write('a', 'first');
  await title.write('ab', 'second');

  await wipeUserStorage('a');

  expect(await AsyncStorage.getAllKeys()).toEqual(['ab/title']);
});

test('a write that arrives after a wipe is discarded', async () => {
  await wipeUserStorage('a');

  await title.write('a', 'late');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
