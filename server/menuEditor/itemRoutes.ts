import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { idParamsSchema } from '../../core/api/common';
import {
  itemChangesSchema,
  itemMoveSchema,
  modifierIdSchema,
  newItemSchema,
} from '../../core/api/menuEditor';
import { type MenuItem, menuItemSchema } from '../../core/api/menus';
import { getMenuItem } from '../catalog/menuItems';
import type { Database } from '../database/database';
import type { HttpApp } from '../http/httpApp';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import {
  createItem,
  deleteItem,
  moveItem,
  setOptionSoldOut,
  updateItem,
} from './editItems';
import {
  assertFieldsAllowed,
  type RestaurantEdit,
  runRestaurantEdit,
} from './restaurantEdit';

export function registerItemRoutes(app: HttpApp, db: Database): void {
  async function runItemEdit<Value>(
    request: FastifyRequest & { params: { id: string } },
    applyEdit: (edit: RestaurantEdit, item: MenuItem) => Promise<Value>,
  ): Promise<Value> {
    const { id, restaurantId } = await getMenuItem(db, request.params.id);
    // Read again under the lock, so a concurrent edit is not overwritten.
    return runRestaurantEdit(db, request, restaurantId, async edit =>
      applyEdit(edit, await getMenuItem(edit.transaction, id)),
    );
  }

  app.post(
    '/partner/restaurants/:id/items',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Add an item to the menu',
        params: idParamsSchema,
        body: newItemSchema,
        response: { 200: menuItemSchema },
      },
    },
    request =>
      runRestaurantEdit(db, request, request.params.id, edit =>
        createItem(edit, request.body),
      ),
  );

  app.patch(
    '/partner/items/:id',
    {
      config: { access: 'crew' },
      schema: {
        summary: 'Change an item; crew may change only soldOut',
        params: idParamsSchema,
        body: itemChangesSchema,
        response: { 200: menuItemSchema },
      },
    },
    async request => {
      assertFieldsAllowed(request, request.body);
      return runItemEdit(request, (edit, item) =>
        updateItem(edit, item, request.body),
      );
    },
  );

  app.patch(
    '/partner/items/:id/options/:optionId',
    {
      config: { access: 'crew' },
      schema: {
        summary: 'Mark one option sold out or available',
        params: idParamsSchema.extend({ optionId: modifierIdSchema }),
        body: z.object({ soldOut: z.boolean() }),
        response: { 200: menuItemSchema },
      },
    },
    request =>
      runItemEdit(request, (edit, item) =>
        setOptionSoldOut(
          edit,
          item,
          request.params.optionId,
          request.body.soldOut,
        ),
      ),
  );

  app.post(
    '/partner/items/:id/move',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Move an item within its category',
        params: idParamsSchema,
        body: itemMoveSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await runItemEdit(request, (edit, item) =>
        moveItem(edit, item, request.body.index),
      );
      return reply.status(204).send();
    },
  );

  app.delete(
    '/partner/items/:id',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Delete an item',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await runItemEdit(request, deleteItem);
      return reply.status(204).send();
    },
  );
}
