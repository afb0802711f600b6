import { listKeys, readItems, removeItems, writeItems } from '../storage/deviceStorage';
import { parseValue, serializeValue } from '../storage/storedValue';
import type { StorageEntry } from '../storage/types';
import { restoreTurns, type Turn, turnSchema } from './turn';

/** One key per turn keeps each write small, however long the conversation is. */
const KEY_PREFIX = 'interpreter.draft.';
const TURN_FORMAT = { version: 1, schema: turnSchema };

export async function readDraft(userId: string): Promise<Turn[]> {
  const values = await readItems(userId, await listKeys(userId, KEY_PREFIX));
  const turns = values.flatMap((value) => parseValue(TURN_FORMAT, value) ?? []);
  return restoreTurns(turns.sort((left, right) => left.sequenceNumber - right.sequenceNumber));
}

/** Writes the difference between `previousTurns` and `turns`. A turn without text is not stored. */
export async function writeDraft(userId: string, turns: Turn[], previousTurns: Turn[]): Promise<void> {
  const storedTurns = turns.filter((turn) => turn.text !== '');
  const storedIds = new Set(storedTurns.map((turn) => turn.id));
  const unchangedTurns = new Set(previousTurns);
  const entries = storedTurns
    .filter((turn) => !unchangedTurns.has(turn))
    .map((turn): StorageEntry => [KEY_PREFIX + turn.id, serializeValue(TURN_FORMAT, turn)]);
  const removedKeys = previousTurns
    .filter((turn) => turn.text !== '' && !storedIds.has(turn.id))
    .map((turn) => KEY_PREFIX + turn.id);
  await Promise.all([
    entries.length > 0 && writeItems(userId, entries),
    removedKeys.length > 0 && removeItems(userId, removedKeys),
  ]);
}
