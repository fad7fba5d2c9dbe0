import type { Order } from '../../core/api/orders';
import { ORDER_STATUSES, type OrderStatus } from '../../core/orderStatus';
import { TAX_RATE_SCALE } from '../../core/pricing';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';
import type { OrderRow, PaymentRow, StoredOrderStatus } from './tables';

/** An order and its payment, as read in one snapshot. */
export interface OrderRecord {
  order: OrderRow;
  payment: PaymentRow;
}

type JoinedOrderRow = OrderRow & PaymentRow & { paymentId: string };

export function isVisibleStatus(
  status: StoredOrderStatus,
): status is OrderStatus {
  return status !== 'pending' && status !== 'failed';
}

export function getVisibleStatus(order: OrderRow): OrderStatus {
  if (!isVisibleStatus(order.status)) {
    throw new Error(`Order ${order.id} has hidden status "${order.status}"`);
  }
  return order.status;
}

export function selectOrderRows(db: Database) {
  return db
    .selectFrom('orders')
    .innerJoin('payments', 'payments.orderId', 'orders.id')
    .selectAll(['payments', 'orders'])
    .select('payments.id as paymentId');
}

/** The orders that clients may see. Pass each row to mapRowToOrder. */
export function selectVisibleOrderRows(db: Database) {
  return selectOrderRows(db).where('orders.status', 'in', ORDER_STATUSES);
}

export function mapRowToRecord(row: JoinedOrderRow): OrderRecord {
  // `id` is the only column name that the two tables share.
  return {
    order: { ...row, id: row.orderId },
    payment: { ...row, id: row.paymentId },
  };
}

export function mapRecordToOrder({ order, payment }: OrderRecord): Order {
  return {
    id: order.id,
    userId: order.userId,
    customerName: order.customerName,
    customerPhone: order.customerPhone,
    restaurantId: order.restaurantId,
    restaurant: order.restaurant,
    lines: order.lines,
    note: order.note,
    pickupType: order.pickupType,
    pickupAt: order.pickupAt.toISOString(),
    prepMinutes: order.prepMinutes,
    readyEstimateAt: order.readyEstimateAt.toISOString(),
    acceptDeadlineAt: order.acceptDeadlineAt.toISOString(),
    status: getVisibleStatus(order),
    statusReason: order.statusReason,
    statusHistory: order.statusHistory,
    subtotalCents: order.subtotalCents,
    discountCents: order.discountCents,
    taxRate: order.taxRateMillionths / TAX_RATE_SCALE,
    taxCents: order.taxCents,
    totalCents: order.totalCents,
    couponCode: order.couponCode,
    paymentId: payment.id,
    payment: {
      type: payment.type,
      label: payment.label,
      last4: payment.last4,
      state: payment.state,
    },
    pickupCode: order.pickupCode,
    createdAt: order.createdAt.toISOString(),
    version: order.version,
  };
}

export function mapRowToOrder(row: JoinedOrderRow): Order {
  return mapRecordToOrder(mapRowToRecord(row));
}

export async function loadOrderRecord(
  db: Database,
  orderId: string,
): Promise<OrderRecord> {
  return mapRowToRecord(
    await selectOrderRows(db)
      .where('orders.id', '=', orderId)
      .executeTakeFirstOrThrow(() => createNotFoundError('order')),
  );
}

export async function loadVisibleOrderRecord(
  db: Database,
  orderId: string,
): Promise<OrderRecord> {
  const record = await loadOrderRecord(db, orderId);
  if (!isVisibleStatus(record.order.status)) {
    throw createNotFoundError('order');
  }
  return record;
}
