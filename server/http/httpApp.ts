import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import {
  serializerCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { SERVER_TIME_HEADER } from '../../core/api/headers';
import { registerAccessControl } from '../auth/accessControl';
import type { ServerContext } from '../context';
import { registerRequestLimits } from '../rateLimits/requestLimits';
import { handleError } from './errorHandler';
import { createNotFoundError } from './httpError';
import { registerJsonParser } from './jsonBody';
import { registerOpenApi } from './openApi';
import { registerResponseHeaders } from './responseHeaders';
import { compileValidator } from './validation';

/** A route that takes uploads sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;
const COMPRESSION_THRESHOLD_BYTES = 8 * 1024;
const PREFLIGHT_CACHE_SECONDS = 7_200;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Marks a frequent, cheap read, such as a cached menu. It is not rate limited, and is logged only when it fails. */
    isLightweight?: boolean;
  }
}

export type HttpApp = ReturnType<typeof createFastify>;

function createFastify(
  loggerInstance: FastifyBaseLogger,
  trustedProxies: string[],
) {
  return Fastify({
    loggerInstance,
    // Fastify's own request log includes the query string.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // During shutdown, a request on an open connection is served with "Connection: close".
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
}

export async function createHttpApp(context: ServerContext): Promise<HttpApp> {
  const { settings, logger, clock } = context;
  const app = createFastify(logger, settings.trustedProxies);
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  registerJsonParser(app);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('page');
  });

  // Registered before access control, since its preflight route declares no access rule.
  if (settings.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [
        SERVER_TIME_HEADER,
        'content-disposition',
        'etag',
        'retry-after',
      ],
      maxAge: PREFLIGHT_CACHE_SECONDS,
    });
  }
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  registerAccessControl(app, context);
  registerRequestLimits(app, context);
  registerResponseHeaders(app, clock);
  await registerOpenApi(app);
  return app;
}
