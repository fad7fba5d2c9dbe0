import swagger, { type SwaggerTransform } from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { apiErrorSchema } from '../../core/api/common';
import type { AccessRule } from '../auth/accessControl';

function buildSecurityRequirements(
  access: AccessRule | undefined,
): Record<string, string[]>[] {
  if (access === 'public') {
    return [];
  }
  return access === 'optional_user' ? [{}, { session: [] }] : [{ session: [] }];
}

/** Adds what every operation shares: its access rule and the error body. */
const transformRoute: SwaggerTransform = input => {
  const access = input.route.config?.access;
  const schema = {
    ...input.schema,
    'x-access': access,
    security: buildSecurityRequirements(access),
    response: {
      ...(input.schema?.response ?? {}),
      default: apiErrorSchema.describe('An error, with a message for the user'),
    },
  };
  return jsonSchemaTransform({ ...input, schema });
};

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Preboard API', version: '1' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: transformRoute,
  });
  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'Describe this API' } },
    async () => app.swagger(),
  );
}
