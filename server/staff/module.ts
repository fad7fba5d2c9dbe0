import { idParamsSchema } from '../../core/api/common';
import { restaurantSchema } from '../../core/api/restaurants';
import {
  restaurantPageSchema,
  restaurantSearchQuerySchema,
  staffAccessSchema,
} from '../../core/api/staff';
import { requireUser } from '../auth/accessControl';
import { getRestaurant } from '../catalog/restaurants';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { registerMemberRoutes } from './memberRoutes';
import { getStaffAccess, searchStaffRestaurants } from './staffRestaurants';

export function registerStaffModule(
  app: HttpApp,
  context: ServerContext,
): void {
  const { db } = context;

  app.get(
    '/partner/access',
    {
      config: { access: 'user' },
      schema: {
        summary: "Get the signed-in user's staff roles",
        response: { 200: staffAccessSchema },
      },
    },
    request => getStaffAccess(db, requireUser(request).id),
  );

  app.get(
    '/partner/restaurants',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Search the restaurants that the signed-in user may act for',
        querystring: restaurantSearchQuerySchema,
        response: { 200: restaurantPageSchema },
      },
    },
    async request => {
      const access = await getStaffAccess(db, requireUser(request).id);
      return searchStaffRestaurants(db, access, request.query);
    },
  );

  app.get(
    '/partner/restaurants/:id',
    {
      config: { access: 'crew' },
      schema: {
        summary: "Get a restaurant's current settings",
        params: idParamsSchema,
        response: { 200: restaurantSchema },
      },
    },
    request => getRestaurant(db, request.params.id),
  );

  registerMemberRoutes(app, context);
}
