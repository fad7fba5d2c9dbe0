import type { Result } from '../../core/result';

/** An expected failure, answered as `{code, message}`. `message` is shown to the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue.');
}

export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(
    404,
    'not_found',
    `We could not find that ${resourceName}.`,
  );
}

export function createUnavailableError(): HttpError {
  return new HttpError(
    503,
    'unavailable',
    'Preboard is unavailable for a moment. Please try again.',
    { 'retry-after': '2' },
  );
}

/** Returns the value of a core rule's result, or throws its violation as a 422. */
export function unwrapResult<Value>(result: Result<Value, string>): Value {
  if (!result.ok) {
    throw new HttpError(422, result.error.code, result.error.message);
  }
  return result.value;
}
