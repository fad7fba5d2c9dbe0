import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import type { ApiErrorBody } from '../../core/api/common';
import { SERVER_TIME_HEADER } from '../../core/api/headers';
import {
  ApiError,
  createOfflineError,
  createUnexpectedError,
} from './ApiError';
import type { ApiState } from './apiState';

const REQUEST_TIMEOUT_MS = 10_000;

export function buildAuthHeaders(state: ApiState): Record<string, string> {
  const token = state.getToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** An HTTP cache may serve such a response without revalidation, so its server time can be old. */
function isCacheable(response: AxiosResponse): boolean {
  return /max-age=[1-9]/.test(String(response.headers['cache-control']));
}

function createResponseError({
  data,
  status,
}: AxiosResponse<Partial<ApiErrorBody> | null>): ApiError {
  return data?.code && data.message
    ? new ApiError(data.code, data.message, status)
    : createUnexpectedError(status);
}

export function createHttpClient(
  baseUrl: string,
  state: ApiState,
): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  function throwOfflineError(): never {
    state.emitEvent({ type: 'unreachable' });
    throw createOfflineError();
  }

  function handleResponse(response: AxiosResponse): AxiosResponse {
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    // Without this header, a captive portal or a proxy sent the response.
    if (!serverTime) {
      throwOfflineError();
    }
    if (!isCacheable(response)) {
      state.emitEvent({ type: 'serverTime', epochMs: serverTime });
    }
    // A late 401 for a replaced token must not end the current session.
    const sentAuthorization = response.config.headers.Authorization;
    if (
      response.status === 401 &&
      sentAuthorization &&
      sentAuthorization === buildAuthHeaders(state).Authorization
    ) {
      state.emitEvent({ type: 'unauthorized' });
    }
    if (response.status >= 300) {
      throw createResponseError(response);
    }
    return response;
  }

  function handleTransportError(error: unknown): never {
    if (axios.isCancel(error) || !axios.isAxiosError(error)) {
      throw error;
    }
    throwOfflineError();
  }

  client.interceptors.request.use(config => {
    config.headers.set(buildAuthHeaders(state), false);
    return config;
  });
  client.interceptors.response.use(handleResponse, handleTransportError);
  return client;
}

export function getBody<Body>(response: AxiosResponse<Body>): Body {
  return response.data;
}
