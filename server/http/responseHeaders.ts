import type { FastifyInstance, onRequestHookHandler } from 'fastify';
import { SERVER_TIME_HEADER } from '../../core/api/headers';
import type { Clock } from '../clock';

const disableCaching: onRequestHookHandler = (_request, reply, done) => {
  reply.header('cache-control', 'no-store');
  done();
};

/** The API's headers. They are constants because @fastify/helmet rebuilds its middleware on every request. */
export function registerResponseHeaders(
  app: FastifyInstance,
  clock: Clock,
): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply
      .header(SERVER_TIME_HEADER, clock.now())
      .header('x-content-type-options', 'nosniff')
      .header('strict-transport-security', 'max-age=31536000');
    done();
  });
  app.addHook('onRoute', route => {
    if (route.config?.access !== 'public') {
      route.onRequest = [disableCaching, route.onRequest ?? []].flat();
    }
  });
}
