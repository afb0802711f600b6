import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';

import { ApiError, createResponseError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Rethrows an axios failure as an ApiError, which holds no request data. */
export function throwApiError(error: unknown): never {
  if (isCancel(error)) {
    throw new ApiError('canceled');
  }
  if (!isAxiosError(error)) {
    throw error;
  }
  if (error.response) {
    throw createResponseError(error.response.status, error.response.data);
  }
  throw new ApiError(TIMEOUT_CODES.includes(error.code ?? '') ? 'timeout' : 'network');
}

export function createHttp(): AxiosInstance {
  return axios.create({ timeout: REQUEST_TIMEOUT_MS });
}

/** Sends requests as they are, without the current user's token or a refresh. */
export const anonymousHttp = createHttp();
anonymousHttp.interceptors.response.use(undefined, throwApiError);
