import { fetch } from 'expo/fetch';

import { getAccessToken, invalidateAccessToken } from './accessToken';
import { getApiUrl } from './apiClient';
import { ApiError, createResponseError } from './ApiError';
import { getCredentials } from './credentials';
import { REQUEST_TIMEOUT_MS } from './http';

export interface StreamRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: BodyInit;
  /** Aborts the request and, later, the reading of its body. */
  signal?: AbortSignal;
}

export type StreamResponse = Awaited<ReturnType<typeof fetch>>;

async function sendRequest(path: string, request: StreamRequest, token: string): Promise<StreamResponse> {
  if (request.signal?.aborted) {
    throw new ApiError('canceled');
  }
  const controller = new AbortController();
  request.signal?.addEventListener('abort', () => controller.abort(), { once: true });
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await fetch(getApiUrl(path), {
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${token}` },
      signal: controller.signal,
    });
  } catch {
    if (request.signal?.aborted) {
      throw new ApiError('canceled');
    }
    throw new ApiError(controller.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timeout);
  }
}

/**
 * Sends an authenticated request whose response body can be read as it arrives, which axios cannot
 * do on phones. The timeout covers the response headers only.
 */
export async function fetchStream(path: string, request: StreamRequest = {}): Promise<StreamResponse> {
  const userId = getCredentials()?.userId;
  const token = await getAccessToken(userId);
  let response = await sendRequest(path, request, token);
  if (response.status === 401) {
    invalidateAccessToken(token);
    response = await sendRequest(path, request, await getAccessToken(userId));
  }
  if (!response.ok) {
    throw createResponseError(response.status, await response.text().catch(() => ''));
  }
  return response;
}
