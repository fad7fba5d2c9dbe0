const OFFLINE_CODE = 'offline';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** Every failed API call rejects with this error. `message` is fit to show the user. */
export class ApiError extends Error {
  readonly code: string;
  /** Null when no response from our server arrived. */
  readonly status: number | null;

  constructor(code: string, message: string, status: number | null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

export function createOfflineError(): ApiError {
  return new ApiError(
    OFFLINE_CODE,
    "We can't reach Preboard. Check your connection and try again.",
    null,
  );
}

export function createUnexpectedError(status: number): ApiError {
  return new ApiError('unexpected_response', UNEXPECTED_ERROR_MESSAGE, status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True after a network failure, a timeout or a captive portal. The server may still have handled the request. */
export function isOfflineError(error: unknown): boolean {
  return hasErrorCode(error, OFFLINE_CODE);
}

/** A link with a malformed id is refused with 400, and one with an unknown id with 404. */
export function isUnknownIdError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 400 || error.status === 404)
  );
}

/** User-facing text for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
