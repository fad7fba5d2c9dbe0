import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import * as z from 'zod';
import type { HttpApp } from '../http/httpApp';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.05, 0.1, 0.25, 1, 2.5, 10];

let processRegistry: Registry | undefined;

/** Shared by the servers of one process, since its collectors cannot be stopped. */
function getProcessRegistry(): Registry {
  if (!processRegistry) {
    processRegistry = new Registry();
    collectDefaultMetrics({ register: processRegistry });
  }
  return processRegistry;
}

/** Registers the request log, the request metrics and `GET /metrics`. */
export function registerMonitoring(app: HttpApp): void {
  const registry = Registry.merge([getProcessRegistry()]);
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from receiving a request to sending its response.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });

  app.addHook('onResponse', (request, reply, done) => {
    // The route pattern, never the URL, whose query string may hold personal data.
    const { url: route = 'unmatched', config } = request.routeOptions;
    const { statusCode: status, elapsedTime } = reply;
    const labels = { method: request.method, route, status };
    requestDuration.observe(labels, elapsedTime / 1000);
    if (!config.isLightweight || status >= 400) {
      request.log.info(
        {
          ...labels,
          durationMs: Math.round(elapsedTime),
          userId: request.user?.id,
        },
        'Request completed',
      );
    }
    done();
  });

  app.get(
    '/metrics',
    {
      config: { access: 'operator' },
      schema: {
        summary: "Get this server's metrics in the Prometheus text format",
        produces: ['text/plain'],
        response: { 200: z.string() },
      },
    },
    async (_request, reply) =>
      reply.type(registry.contentType).send(await registry.metrics()),
  );
}
