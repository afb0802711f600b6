import { ApiError } from '../../api/ApiError';
import { pullChanges, pushChanges } from '../../api/generated';
import type { SyncTransport } from './types';

/** A page can hold 450 KB, which takes longer than the default timeout on a slow connection. */
const REQUEST_TIMEOUT_MS = 60_000;
/** The server will never accept a body that it answered with one of these. */
const REFUSAL_STATUSES: (number | null)[] = [413, 422];

export const syncTransport: SyncTransport = {
  async pushBatch({ id, collection, parentId, operation, records }) {
    try {
      const body = { id, collection, parentId, operation, records };
      const { data } = await pushChanges({ body, timeout: REQUEST_TIMEOUT_MS });
      return data.refusals;
    } catch (error) {
      if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status)) {
        return records.map((record) => ({ recordId: record.id, code: error.code }));
      }
      throw error;
    }
  },

  async pullPage(cursor) {
    const { data } = await pullChanges({ query: { cursor }, timeout: REQUEST_TIMEOUT_MS });
    return data;
  },
};
