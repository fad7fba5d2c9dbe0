import * as z from 'zod';
import { idParamsSchema } from '../../core/api/common';
import { IDEMPOTENCY_KEY_HEADER } from '../../core/api/headers';
import {
  checkoutOutcomeSchema,
  confirmNotificationRequestSchema,
  createOrderRequestSchema,
  idempotencyKeySchema,
  listOrdersQuerySchema,
  orderPageSchema,
  orderSchema,
  rescheduleOrderRequestSchema,
} from '../../core/api/orders';
import { pickupSlotsSchema } from '../../core/api/restaurants';
import { requireUser } from '../auth/accessControl';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { getCheckoutOutcome } from './checkoutOutcome';
import { listUserOrders } from './listOrders';
import { loadRequestedOrder } from './loadRequestedOrder';
import { mapRecordToOrder } from './orderRecords';
import { placeOrder } from './placeOrder';
import { listAvailableSlots } from './slotCapacity';
import {
  cancelOrder,
  confirmReadyNotification,
  rescheduleOrder,
} from './travelerActions';

export function registerCheckoutRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  app.get(
    '/restaurants/:id/slots',
    {
      config: { access: 'public' },
      schema: {
        summary: 'List the pickup times that have room',
        params: idParamsSchema,
        response: { 200: pickupSlotsSchema },
      },
    },
    async request =>
      listAvailableSlots(
        context.db,
        await context.catalog.getCachedRestaurant(request.params.id),
        context.clock.now(),
      ),
  );

  app.post(
    '/orders',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Place an order and authorize its payment',
        headers: z.object({ [IDEMPOTENCY_KEY_HEADER]: idempotencyKeySchema }),
        body: createOrderRequestSchema,
        response: { 200: orderSchema },
      },
    },
    request =>
      placeOrder(
        context,
        requireUser(request),
        request.headers[IDEMPOTENCY_KEY_HEADER],
        request.body,
      ),
  );

  app.get(
    '/checkouts/:key',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Find out what became of an idempotency key',
        params: z.object({ key: idempotencyKeySchema }),
        response: { 200: checkoutOutcomeSchema },
      },
    },
    request =>
      getCheckoutOutcome(context, requireUser(request).id, request.params.key),
  );
}

export function registerTravelerRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { db, clock } = context;

  app.get(
    '/orders',
    {
      config: { access: 'user' },
      schema: {
        summary: "List the caller's orders, newest first",
        querystring: listOrdersQuerySchema,
        response: { 200: orderPageSchema },
      },
    },
    request =>
      listUserOrders(db, requireUser(request).id, request.query, clock.now()),
  );

  app.get(
    '/orders/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Read an order',
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    async request => mapRecordToOrder(await loadRequestedOrder(db, request)),
  );

  app.post(
    '/orders/:id/cancel',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Cancel a placed order and release its hold',
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    async request =>
      cancelOrder(context, await loadRequestedOrder(db, request)),
  );

  app.post(
    '/orders/:id/reschedule',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Move the pickup to another slot, until the kitchen starts',
        params: idParamsSchema,
        body: rescheduleOrderRequestSchema,
        response: { 200: orderSchema },
      },
    },
    async request =>
      rescheduleOrder(
        context,
        await loadRequestedOrder(db, request),
        new Date(request.body.pickupAt),
      ),
  );

  app.post(
    '/orders/:id/notified',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Confirm that a device announced a status',
        params: idParamsSchema,
        body: confirmNotificationRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const record = await loadRequestedOrder(db, request);
      if (request.body.status === 'ready') {
        await confirmReadyNotification(context, record);
      }
      return reply.status(204).send();
    },
  );
}
