import * as z from 'zod';
import { airportSchema } from '../../core/api/airports';
import { idParamsSchema } from '../../core/api/common';
import {
  airportChangesSchema,
  airportCodeSchema,
  airportDetailsSchema,
  newAirportSchema,
  newRestaurantSchema,
} from '../../core/api/operator';
import { restaurantSchema } from '../../core/api/restaurants';
import { requireUser } from '../auth/accessControl';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { lookUpAirport } from './airportDirectory';
import { createAirport, updateAirport } from './airports';
import { registerCouponRoutes } from './couponRoutes';
import { createRestaurant, setRestaurantListed } from './restaurants';

export function registerOperatorModule(
  app: HttpApp,
  { db }: ServerContext,
): void {
  app.get(
    '/operator/airport-directory/:code',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Look up an IATA code in the public airport data',
        params: z.object({ code: airportCodeSchema }),
        response: { 200: airportDetailsSchema },
      },
    },
    request => lookUpAirport(request.params.code),
  );

  app.post(
    '/operator/airports',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Add an airport',
        body: newAirportSchema,
        response: { 200: airportSchema },
      },
    },
    request => createAirport(db, requireUser(request).id, request.body),
  );

  app.patch(
    '/operator/airports/:id',
    {
      config: { access: 'operator' },
      schema: {
        summary: "Change an airport's details, terminals or indoor map switch",
        params: idParamsSchema,
        body: airportChangesSchema,
        response: { 200: airportSchema },
      },
    },
    request =>
      updateAirport(
        db,
        requireUser(request).id,
        request.params.id,
        request.body,
      ),
  );

  app.post(
    '/operator/restaurants',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Add a restaurant',
        body: newRestaurantSchema,
        response: { 200: restaurantSchema },
      },
    },
    request => createRestaurant(db, requireUser(request).id, request.body),
  );

  app.patch(
    '/operator/restaurants/:id',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'List or unlist a restaurant in the app',
        params: idParamsSchema,
        body: z.object({ listed: z.boolean() }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await setRestaurantListed(
        db,
        requireUser(request).id,
        request.params.id,
        request.body.listed,
      );
      return reply.status(204).send();
    },
  );

  registerCouponRoutes(app, db);
}
