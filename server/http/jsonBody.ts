import type { FastifyInstance } from 'fastify';

/** Many clients send Content-Type: application/json on every call, so an empty body counts as no body. */
export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}
