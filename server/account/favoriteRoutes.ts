import * as z from 'zod';
import { idParamsSchema } from '../../core/api/common';
import { restaurantSchema } from '../../core/api/restaurants';
import { requireUser } from '../auth/accessControl';
import { getRestaurant, listRestaurantsByIds } from '../catalog/restaurants';
import type { Database } from '../database/database';
import type { HttpApp } from '../http/httpApp';
import { HttpError } from '../http/httpError';
import { NO_CONTENT_RESPONSE } from '../http/responses';

const MAX_FAVORITE_COUNT = 200;

async function listFavoriteIds(db: Database, userId: string) {
  const rows = await db
    .selectFrom('favorites')
    .innerJoin('restaurants', 'restaurants.id', 'favorites.restaurantId')
    .select('restaurantId')
    .where('userId', '=', userId)
    .where('listed', '=', true)
    .execute();
  return rows.map(row => row.restaurantId);
}

async function addFavorite(db: Database, userId: string, restaurantId: string) {
  const restaurant = await getRestaurant(db, restaurantId);
  const favoriteIds = await listFavoriteIds(db, userId);
  if (new Set([...favoriteIds, restaurant.id]).size > MAX_FAVORITE_COUNT) {
    throw new HttpError(
      409,
      'too_many_favorites',
      `You can have ${MAX_FAVORITE_COUNT} favorites. Remove one first.`,
    );
  }
  await db
    .insertInto('favorites')
    .values({ userId, restaurantId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export function registerFavoriteRoutes(app: HttpApp, db: Database): void {
  app.get(
    '/account/favorites',
    {
      config: { access: 'user' },
      schema: {
        summary: "List the user's favorite restaurants",
        response: { 200: z.array(restaurantSchema) },
      },
    },
    async request => {
      const restaurantIds = await listFavoriteIds(db, requireUser(request).id);
      return listRestaurantsByIds(db, restaurantIds);
    },
  );

  app.put(
    '/account/favorites/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Add a restaurant to the favorites',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await addFavorite(db, requireUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/account/favorites/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Remove a restaurant from the favorites',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await db
        .deleteFrom('favorites')
        .where('userId', '=', requireUser(request).id)
        .where('restaurantId', '=', request.params.id)
        .execute();
      return reply.status(204).send();
    },
  );
}
