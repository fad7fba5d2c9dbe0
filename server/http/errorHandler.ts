import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  isDatabaseUnavailableError,
  isDataException,
} from '../database/databaseErrors';
import { createUnavailableError, HttpError } from './httpError';

function formatByteCount(byteCount: number): string {
  const kilobytes = Math.round(byteCount / 1024);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${Number((kilobytes / 1024).toFixed(1))} MB`;
}

function convertToHttpError(
  error: FastifyError,
  request: FastifyRequest,
): HttpError {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = formatByteCount(request.routeOptions.bodyLimit);
    return new HttpError(
      413,
      'too_large',
      `That is too large to send. The limit is ${limit}.`,
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', error.message);
  }
  if (isDataException(error)) {
    request.log.warn({ err: error }, 'PostgreSQL refused a request value');
    return new HttpError(
      400,
      'invalid_request',
      'The request contains a character or value that cannot be used.',
    );
  }
  if (isDatabaseUnavailableError(error)) {
    request.log.warn({ err: error }, 'PostgreSQL is unavailable');
    return createUnavailableError();
  }
  request.log.error({ err: error }, 'Request failed');
  return new HttpError(
    500,
    'internal_error',
    'Something went wrong on our side. Please try again.',
  );
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { statusCode, headers, code, message } =
    error instanceof HttpError ? error : convertToHttpError(error, request);
  return reply
    .status(statusCode)
    .headers({ ...headers, 'cache-control': 'no-store' })
    .send({ code, message });
}
