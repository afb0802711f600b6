import { isAxiosError, type InternalAxiosRequestConfig } from 'axios';

import { getAccessToken, invalidateAccessToken } from './accessToken';
import { getCredentials } from './credentials';
import { client } from './generated/client.gen';
import { anonymousHttp, createHttp, throwApiError } from './http';

interface AuthorizedRequest extends InternalAxiosRequestConfig {
  authorization?: { userId: string; token: string };
}

async function authorizeRequest(request: AuthorizedRequest): Promise<AuthorizedRequest> {
  // A repeated request keeps its user, so that it is never sent on behalf of the next account.
  const userId = request.authorization?.userId ?? getCredentials()?.userId;
  if (userId !== undefined) {
    const token = await getAccessToken(userId);
    request.authorization = { userId, token };
    request.headers.setAuthorization(`Bearer ${token}`);
  }
  return request;
}

async function repeatAfterRefresh(error: unknown) {
  const request: AuthorizedRequest | undefined =
    isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
  if (!request?.authorization) {
    throwApiError(error);
  }
  invalidateAccessToken(request.authorization.token);
  return anonymousHttp.request(await authorizeRequest(request));
}

const authorizedHttp = createHttp();
authorizedHttp.interceptors.request.use(authorizeRequest);
authorizedHttp.interceptors.response.use(undefined, repeatAfterRefresh);

/** Points the generated API functions at `apiUrl`, with the token, the refresh and the timeout. */
export function configureApiClient(apiUrl: string): void {
  client.setConfig({ baseURL: apiUrl, axios: authorizedHttp });
}

/** Returns the absolute address of `path`, which starts with a slash. */
export function getApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}
