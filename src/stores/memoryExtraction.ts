/** Asks the server to extract memories when the chat pauses or is left. */
import { extractMemories } from '../api/generated';
import { synchronize } from './syncStore';
import { getCurrentUserId, registerUserStore } from './userStores';

export const PAUSE_DELAY_MS = 2_000;
export const RETRY_DELAY_MS = 20_000;
const MAX_RETRY_COUNT = 3;
/** Extraction is background work on the server, which gives the model longer than a live request. */
const EXTRACTION_TIMEOUT_MS = 70_000;

let timer: ReturnType<typeof setTimeout> | undefined;

function cancelExtraction(): void {
  clearTimeout(timer);
  timer = undefined;
}

async function runExtraction(retryCount: number): Promise<void> {
  cancelExtraction();
  const userId = getCurrentUserId();
  try {
    let hasMore = true;
    while (hasMore) {
      ({ hasMore } = (await extractMemories({ timeout: EXTRACTION_TIMEOUT_MS })).data);
    }
    // Also when this call stored nothing: the server's own job may have read the messages first.
    await synchronize();
  } catch {
    // Nothing is shown, because nothing has claimed to be saved. After the last retry the server's job remains.
    if (retryCount < MAX_RETRY_COUNT && timer === undefined && userId === getCurrentUserId()) {
      timer = setTimeout(() => void runExtraction(retryCount + 1), RETRY_DELAY_MS);
    }
  }
}

/** Extracts once the chat has been quiet for PAUSE_DELAY_MS. */
export function scheduleExtraction(): void {
  cancelExtraction();
  timer = setTimeout(() => void runExtraction(0), PAUSE_DELAY_MS);
}

/** Runs a scheduled extraction now. */
export function flushExtraction(): void {
  if (timer !== undefined) void runExtraction(0);
}

registerUserStore({ reset: cancelExtraction });
