import type { Result } from '../../core/result';

/** An expected failure, answered as `{code, message}`. `message` is shown to the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(
    404,
    'not_found',
    `We could not find that ${resourceName}.`,
  );
}

/** Returns the value of a core rule's result, or throws its violation as a 422. */
export function unwrapResult<Value>(result: Result<Value, string>): Value {
  if (!result.ok) {
    throw new HttpError(422, result.error.code, result.error.message);
  }
  return result.value;
}
