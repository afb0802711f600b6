import { AxiosError, type AxiosAdapter } from 'axios';

import { configureApiClient } from '../src/api/apiClient';
import { client } from '../src/api/generated/client.gen';

export const API_URL = 'https://api.example.com';

export interface RecordedRequest {
  /** The method and the path, such as "GET /me". */
  route: string;
  token: string | undefined;
  timeout: number | undefined;
}

export type Reply = { status: number; body?: unknown } | 'network' | 'timeout';

/** Answers the API client's requests with `getReply`, below its interceptors. Returns the request log. */
export function installFakeHttp(
  getReply: (request: RecordedRequest) => Reply | Promise<Reply>,
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url?.replace(API_URL, '')}`,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      timeout: config.timeout,
    };
    requests.push(request);
    const reply = await getReply(request);
    if (typeof reply === 'string') {
      throw new AxiosError(reply, reply === 'timeout' ? 'ECONNABORTED' : 'ERR_NETWORK', config);
    }
    const response = { status: reply.status, statusText: '', data: reply.body, headers: {}, config };
    if (reply.status >= 400) {
      throw new AxiosError('refused', 'ERR_BAD_RESPONSE', config, undefined, response);
    }
    return response;
  };

  configureApiClient(API_URL);
  client.setConfig({ adapter });
  return requests;
}

export function createErrorReply(status: number, code: string): Reply {
  return { status, body: { code, message: code } };
}
