import { z } from 'zod';

/** Codes of failures that have no response. Every other code comes from the server. */
export type TransportErrorCode = 'network' | 'timeout' | 'canceled';

export class ApiError extends Error {
  readonly code: string;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;

  constructor(code: TransportErrorCode | (string & {}), status: number | null = null) {
    super(`API request failed with code "${code}" and status ${status}.`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

const errorBodySchema = z.object({ code: z.string() });

function decodeBody(body: unknown): unknown {
  try {
    const text = body instanceof ArrayBuffer ? new TextDecoder().decode(body) : body;
    return typeof text === 'string' ? JSON.parse(text) : text;
  } catch {
    return null;
  }
}

/** Builds the error for a response whose `body` is parsed JSON, text or bytes. */
export function createResponseError(status: number, body: unknown): ApiError {
  const errorBody = errorBodySchema.safeParse(decodeBody(body));
  return new ApiError(errorBody.data?.code ?? 'unknown', status);
}

/** Returns the code of an ApiError, and "unknown" for any other value. */
export function getErrorCode(error: unknown): string {
  return error instanceof ApiError ? error.code : 'unknown';
}

/** Tells whether the same request can succeed later: no response, a rate limit or a server error. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status === 429 || error.status >= 500);
}
