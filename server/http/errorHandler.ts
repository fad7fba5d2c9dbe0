import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './httpError';

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  if (error instanceof HttpError) {
    return reply
      .status(error.statusCode)
      .send({ code: error.code, message: error.message });
  }
  if (error.validation) {
    return reply.status(400).send({
      code: 'invalid_request',
      message: error.validation[0]?.message ?? error.message,
    });
  }
  if (error.statusCode && error.statusCode < 500) {
    return reply
      .status(error.statusCode)
      .send({ code: 'invalid_request', message: error.message });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply.status(500).send({
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  });
}
