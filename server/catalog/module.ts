import * as z from 'zod';
import { airportSchema } from '../../core/api/airports';
import { idParamsSchema, idSchema } from '../../core/api/common';
import { menuSchema } from '../../core/api/menus';
import { restaurantSchema } from '../../core/api/restaurants';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { sendSerializedJson } from './serializedJson';

// These bodies are compressed in advance.
const ROUTE_CONFIG = {
  access: 'public',
  isLightweight: true,
  compress: false,
} as const;

export function registerCatalogModule(
  app: HttpApp,
  { catalog }: ServerContext,
): void {
  // Staff see their own change at once, even if its notification is still on the way.
  app.addHook('onSend', (request, _reply, payload, done) => {
    if (
      request.staffRole &&
      request.method !== 'GET' &&
      !request.url.startsWith('/partner/orders/')
    ) {
      catalog.expireVersions();
    }
    done(null, payload);
  });

  app.get(
    '/airports',
    {
      config: ROUTE_CONFIG,
      schema: {
        summary: 'List the supported airports',
        response: { 200: z.array(airportSchema) },
      },
    },
    async (request, reply) =>
      sendSerializedJson(request, reply, await catalog.getSerializedAirports()),
  );

  app.get(
    '/restaurants',
    {
      config: ROUTE_CONFIG,
      schema: {
        summary: "List an airport's restaurants",
        querystring: z.object({ airportId: idSchema }),
        response: { 200: z.array(restaurantSchema) },
      },
    },
    async (request, reply) =>
      sendSerializedJson(
        request,
        reply,
        await catalog.getSerializedRestaurants(request.query.airportId),
      ),
  );

  app.get(
    '/restaurants/:id/menu',
    {
      config: ROUTE_CONFIG,
      schema: {
        summary: 'Get a restaurant and its menu',
        params: idParamsSchema,
        response: { 200: menuSchema },
      },
    },
    async (request, reply) =>
      sendSerializedJson(
        request,
        reply,
        await catalog.getSerializedMenu(request.params.id),
      ),
  );
}
