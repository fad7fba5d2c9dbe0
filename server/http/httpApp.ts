import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { SERVER_TIME_HEADER } from '../../core/api/headers';
import { registerAccessControl } from '../auth/accessControl';
import type { ServerContext } from '../context';
import { handleError } from './errorHandler';
import { createNotFoundError } from './httpError';

export type HttpApp = ReturnType<typeof createFastify>;

function createFastify(loggerInstance: FastifyBaseLogger) {
  return Fastify({ loggerInstance }).withTypeProvider<ZodTypeProvider>();
}

export async function createHttpApp(context: ServerContext): Promise<HttpApp> {
  const app = createFastify(context.logger);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('page');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, context.clock.now());
    done();
  });
  registerAccessControl(app, context);

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Preboard API', version: '1' },
    },
    transform: route =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          ...{ 'x-access': route.route.config?.access },
        },
      }),
  });
  app.get('/openapi.json', { config: { access: 'public' } }, async () =>
    app.swagger(),
  );
  return app;
}
