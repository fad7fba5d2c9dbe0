import { idParamsSchema } from '../../core/api/common';
import {
  boardSchema,
  changeOrderStatusRequestSchema,
  delayOrderRequestSchema,
  orderSchema,
} from '../../core/api/orders';
import { requireUser } from '../auth/accessControl';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { hasRole } from '../staff/staffRoles';
import { listBoardOrders } from './listOrders';
import { loadVisibleOrderRecord } from './orderRecords';
import { changeOrderStatus, delayOrder } from './staffActions';

export function registerPartnerRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { db, clock } = context;

  app.get(
    '/partner/restaurants/:id/board',
    {
      config: { access: 'crew' },
      schema: {
        summary: "List a restaurant's active orders",
        params: idParamsSchema,
        response: { 200: boardSchema },
      },
    },
    async request => ({
      orders: await listBoardOrders(db, request.params.id, clock.now()),
    }),
  );

  app.post(
    '/partner/orders/:id/status',
    {
      config: { access: 'crew' },
      schema: {
        summary:
          'Move an order forward or reject it; a manager may also cancel it',
        params: idParamsSchema,
        body: changeOrderStatusRequestSchema,
        response: { 200: orderSchema },
      },
    },
    async request =>
      changeOrderStatus(
        context,
        await loadVisibleOrderRecord(db, request.params.id),
        {
          ...request.body,
          staffUserId: requireUser(request).id,
          isManager: hasRole(request.staffRole, 'manager'),
        },
      ),
  );

  app.post(
    '/partner/orders/:id/delay',
    {
      config: { access: 'crew' },
      schema: {
        summary: "Move an order's ready estimate later",
        params: idParamsSchema,
        body: delayOrderRequestSchema,
        response: { 200: orderSchema },
      },
    },
    async request =>
      delayOrder(
        context,
        await loadVisibleOrderRecord(db, request.params.id),
        requireUser(request).id,
        request.body.minutes,
      ),
  );
}
