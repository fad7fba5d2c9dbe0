import * as z from 'zod';
import { idParamsSchema } from '../../core/api/common';
import {
  categoryChangesSchema,
  categoryNameSchema,
} from '../../core/api/menuEditor';
import { menuSchema } from '../../core/api/menus';
import { restaurantSchema } from '../../core/api/restaurants';
import {
  menuLinkSchema,
  restaurantChangesSchema,
} from '../../core/api/restaurantSettings';
import { buildMenuLink } from '../../core/links';
import { getMenu } from '../catalog/menuItems';
import { getRestaurant } from '../catalog/restaurants';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { deleteCategory, updateCategory } from './editCategories';
import { assertFieldsAllowed, runRestaurantEdit } from './restaurantEdit';
import { updateRestaurant } from './updateRestaurant';

const categoryQuerySchema = z.object({ name: categoryNameSchema });

export function registerRestaurantRoutes(
  app: HttpApp,
  { db, settings }: ServerContext,
): void {
  app.patch(
    '/partner/restaurants/:id',
    {
      config: { access: 'crew' },
      schema: {
        summary:
          'Change a restaurant; crew may change only acceptingOrders and extraPrepMinutes',
        params: idParamsSchema,
        body: restaurantChangesSchema,
        response: { 200: restaurantSchema },
      },
    },
    async request => {
      assertFieldsAllowed(request, request.body);
      return runRestaurantEdit(db, request, request.params.id, edit =>
        updateRestaurant(edit, request.body),
      );
    },
  );

  app.get(
    '/partner/restaurants/:id/menu',
    {
      config: { access: 'crew' },
      schema: {
        summary: 'Get the menu for editing, bypassing the cache',
        params: idParamsSchema,
        response: { 200: menuSchema },
      },
    },
    request => getMenu(db, request.params.id),
  );

  app.get(
    '/partner/restaurants/:id/menu-link',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Get the link that opens the menu in the browser app',
        params: idParamsSchema,
        response: { 200: menuLinkSchema },
      },
    },
    async request => {
      const { id } = await getRestaurant(db, request.params.id);
      return { url: buildMenuLink(settings.appUrl, id) };
    },
  );

  app.patch(
    '/partner/restaurants/:id/categories',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Rename or move a category',
        params: idParamsSchema,
        querystring: categoryQuerySchema,
        body: categoryChangesSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await runRestaurantEdit(db, request, request.params.id, edit =>
        updateCategory(edit, request.query.name, request.body),
      );
      return reply.status(204).send();
    },
  );

  app.delete(
    '/partner/restaurants/:id/categories',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Delete a category and its items',
        params: idParamsSchema,
        querystring: categoryQuerySchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await runRestaurantEdit(db, request, request.params.id, edit =>
        deleteCategory(edit, request.query.name),
      );
      return reply.status(204).send();
    },
  );
}
