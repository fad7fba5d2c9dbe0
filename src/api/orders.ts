import type { AxiosInstance } from 'axios';
import { IDEMPOTENCY_KEY_HEADER } from '../../core/api/headers';
import type {
  CheckoutOutcome,
  CreateOrderRequest,
  ListOrdersQuery,
  Order,
  OrderPage,
} from '../../core/api/orders';
import type { OrderStatus } from '../../core/orderStatus';
import { getBody } from './httpClient';

export type OrdersApi = ReturnType<typeof createOrdersApi>;

// The id may come from a deep link, so it is encoded.
export function buildOrderPath(orderId: string): string {
  return `/orders/${encodeURIComponent(orderId)}`;
}

export function createOrdersApi(client: AxiosInstance) {
  return {
    createOrder: (request: CreateOrderRequest, idempotencyKey: string) =>
      client
        .post<Order>('/orders', request, {
          headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
        })
        .then(getBody),

    getCheckoutOutcome: (idempotencyKey: string) =>
      client.get<CheckoutOutcome>(`/checkouts/${idempotencyKey}`).then(getBody),

    listOrders: (query: ListOrdersQuery) =>
      client.get<OrderPage>('/orders', { params: query }).then(getBody),

    getOrder: (orderId: string) =>
      client.get<Order>(buildOrderPath(orderId)).then(getBody),

    cancelOrder: (orderId: string) =>
      client.post<Order>(`${buildOrderPath(orderId)}/cancel`, {}).then(getBody),

    rescheduleOrder: (orderId: string, pickupAt: string) =>
      client
        .post<Order>(`${buildOrderPath(orderId)}/reschedule`, { pickupAt })
        .then(getBody),

    /** Tells the server that the user saw `status`, so it sends no fallback e-mail. */
    async confirmNotification(orderId: string, status: OrderStatus) {
      await client.post(`${buildOrderPath(orderId)}/notified`, { status });
    },
  };
}
