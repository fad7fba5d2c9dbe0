import type { Generated, JSONColumnType } from 'kysely';
import type {
  Order,
  OrderLine,
  OrderRestaurant,
  PickupType,
} from '../../core/api/orders';
import type { PaymentState, PaymentType } from '../../core/api/payments';
import type { OrderStatus } from '../../core/orderStatus';
import type { OptionalJsonColumn } from '../database/columns';

/** No client sees a `pending` order (authorizing) or a `failed` one (never authorized). */
export type StoredOrderStatus = OrderStatus | 'pending' | 'failed';

export interface OrderTables {
  orders: {
    id: string;
    userId: string | null;
    customerName: string | null;
    customerPhone: string | null;
    restaurantId: string;
    restaurant: JSONColumnType<OrderRestaurant>;
    lines: JSONColumnType<OrderLine[]>;
    note: string | null;
    pickupType: PickupType;
    pickupAt: Date;
    prepMinutes: number;
    readyEstimateAt: Date;
    acceptDeadlineAt: Date;
    status: StoredOrderStatus;
    statusReason: string | null;
    statusHistory: OptionalJsonColumn<Order['statusHistory']>;
    subtotalCents: number;
    discountCents: number;
    taxRateMillionths: number;
    taxCents: number;
    totalCents: number;
    couponCode: string | null;
    pickupCode: string;
    createdAt: Date;
    acceptedAt: Date | null;
    readyAt: Date | null;
    version: Generated<number>;
  };
  payments: {
    id: string;
    orderId: string;
    type: PaymentType;
    label: string;
    last4: string | null;
    amountCents: number;
    state: PaymentState;
    processorReference: string | null;
    authorizationId: string | null;
    captureId: string | null;
    capturedAt: Date | null;
    refundedAt: Date | null;
    attentionReason: string | null;
  };
}
