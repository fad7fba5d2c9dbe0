import type { Generated, JSONColumnType, Selectable } from 'kysely';
import type {
  Order,
  OrderLine,
  OrderRestaurant,
  PickupType,
} from '../../core/api/orders';
import type { PaymentState, PaymentType } from '../../core/api/payments';
import type { OrderStatus } from '../../core/orderStatus';
import type { OptionalJsonColumn } from '../database/columns';

/** No client sees a `pending` order (authorizing) or a `failed` one (never placed). */
export type StoredOrderStatus = OrderStatus | 'pending' | 'failed';

export type CheckoutFailureCode = 'payment_declined' | 'payment_abandoned';

export interface OrderTables {
  orders: {
    id: string;
    userId: string | null;
    idempotencyKey: string | null;
    requestHash: string | null;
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
    /** The status that a placed order takes once its capture succeeds. */
    requestedStatus: OrderStatus | null;
    statusReason: string | null;
    failureCode: CheckoutFailureCode | null;
    statusHistory: OptionalJsonColumn<Order['statusHistory']>;
    subtotalCents: number;
    discountCents: number;
    taxRateMillionths: number;
    taxCents: number;
    totalCents: number;
    couponCode: string | null;
    hasFirstOrderCoupon: Generated<boolean>;
    pickupCode: string;
    createdAt: Date;
    acceptedAt: Date | null;
    readyAt: Date | null;
    readyNotifiedAt: Date | null;
    /** Covers the payment row too: every write to either must increase it. */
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
    /** Kept only while authorizing with a saved method. */
    vaultToken: string | null;
    authorizationId: string | null;
    captureId: string | null;
    capturedAt: Date | null;
    refundedAt: Date | null;
    /** Processor attempts started in the current `state`. */
    attemptCount: Generated<number>;
    /** Null when no processor call is owed. While `leaseId` is set, it is the lease's expiry. */
    nextAttemptAt: Date | null;
    leaseId: string | null;
    attentionReason: string | null;
  };
  missedOrderCounts: {
    restaurantId: string;
    missedCount: number;
  };
}

export type OrderRow = Selectable<OrderTables['orders']>;
export type PaymentRow = Selectable<OrderTables['payments']>;
