import type { Board, Order } from '../../../core/api/orders';
import type { OrderStatus } from '../../../core/orderStatus';
import { client } from './client';

export async function fetchOpenOrders(restaurantId: string): Promise<Order[]> {
  const { data } = await client.get<Board>(
    `/partner/restaurants/${restaurantId}/board`,
  );
  return data.orders;
}

export async function fetchOrder(orderId: string): Promise<Order> {
  return (await client.get<Order>(`/partner/orders/${orderId}`)).data;
}

export async function changeOrderStatus(
  order: Order,
  status: OrderStatus,
  reason?: string,
): Promise<Order> {
  const { data } = await client.post<Order>(
    `/partner/orders/${order.id}/status`,
    {
      status,
      reason,
      expectedPickupAt: order.pickupAt,
    },
  );
  return data;
}

export async function delayOrder(
  order: Order,
  minutes: number,
): Promise<Order> {
  const { data } = await client.post<Order>(
    `/partner/orders/${order.id}/delay`,
    { minutes },
  );
  return data;
}
