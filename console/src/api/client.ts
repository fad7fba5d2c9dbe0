import axios from 'axios';
import { apiErrorSchema } from '../../../core/api/common';
import { SERVER_TIME_HEADER } from '../../../core/api/headers';
import type { ImageWidth } from '../../../core/limits';
import { expireSession, useSessionStore } from '../session/sessionStore';
import { setServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 20_000;

export const API_URL: string =
  import.meta.env.VITE_API_URL ?? window.location.origin;

/** Every failed request rejects with this. `message` is fit to show; `status` is null when the API did not answer. */
export class ApiError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function createUnreachableError(): ApiError {
  return new ApiError(
    null,
    'unreachable',
    'Preboard cannot be reached. Check the connection and try again.',
  );
}

async function convertToApiError(error: unknown): Promise<unknown> {
  if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') {
    return error;
  }
  const { response } = error;
  if (!response?.headers[SERVER_TIME_HEADER]) {
    return createUnreachableError();
  }
  // A download's error body arrives as a Blob too.
  const body = apiErrorSchema.safeParse(
    response.data instanceof Blob
      ? JSON.parse(await response.data.text())
      : response.data,
  );
  return body.success
    ? new ApiError(response.status, body.data.code, body.data.message)
    : createUnreachableError();
}

export const client = axios.create({
  baseURL: API_URL,
  timeout: REQUEST_TIMEOUT_MS,
});

client.interceptors.request.use(config => {
  const { session } = useSessionStore.getState();
  if (session) {
    config.headers.Authorization = `Bearer ${session.token}`;
  }
  return config;
});

client.interceptors.response.use(
  response => {
    const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
    // A Wi-Fi login page answers 200 without this header.
    if (!serverTime) {
      throw createUnreachableError();
    }
    // The timestamp is old when a public route comes from the HTTP cache, or a write waits on the processor.
    const { method, url } = response.config;
    if (method === 'get' && url?.startsWith('/partner/')) {
      setServerTime(serverTime);
    }
    return response;
  },
  async (error: unknown) => {
    const apiError = await convertToApiError(error);
    if (apiError instanceof ApiError && apiError.status === 401) {
      expireSession();
    }
    throw apiError;
  },
);

export function buildImageUrl(imagePath: string, width: ImageWidth): string {
  return `${API_URL}${imagePath}?width=${width}`;
}
