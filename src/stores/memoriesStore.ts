import type { MemoryContent } from '../services/reminders/memoryForm';
import { getPartition, type Memory } from '../services/sync/records';
import { commitChanges, createRecords, deleteRecords, updateRecord } from './syncStore';

export async function addMemory(content: MemoryContent): Promise<void> {
  await createRecords('memories', [{ ...content, source: 'manual', sourceMessageId: null }]);
}

export function editMemory(memory: Memory, content: MemoryContent): Promise<void> {
  if (JSON.stringify(content.date) === JSON.stringify(memory.date)) {
    return updateRecord('memories', memory, content);
  }
  // `kind` accompanies a new date, because another device may have turned this memory into a fact.
  const { text, ...dateFields } = content;
  const records = [{ id: memory.id, ...dateFields, ...(text !== memory.text && { text }) }];
  return commitChanges([{ ...getPartition('memories', memory), operation: 'update', records }]);
}

export function deleteMemory(memory: Memory): Promise<void> {
  return deleteRecords('memories', [memory]);
}

/** Undoes a deletion. The memory returns under a new id, because a deletion is final on the server. */
export async function restoreMemory(memory: Memory): Promise<void> {
  await createRecords('memories', [memory]);
}
