import {
  matchQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { Order, OrderPage } from '../../core/api/orders';
import { isOrderActive } from '../../core/orderStatus';
import { getNow } from '../connection/serverClock';
import { queryKeys } from './queryKeys';

/** Responses and live messages can arrive out of order, so the higher `version` wins. */
export function selectNewestCopy(
  queryClient: QueryClient,
  order: Order,
): Order {
  const cached = queryClient.getQueryData<Order>(queryKeys.order(order.id));
  return cached && cached.version > order.version ? cached : order;
}

/** Applies `updates` to `orders` and returns those still active, earliest pickup first. */
export function mergeActiveOrders(orders: Order[], updates: Order[]): Order[] {
  const now = getNow();
  const ordersById = new Map(
    [...orders, ...updates].map(order => [order.id, order]),
  );
  return [...ordersById.values()]
    .filter(order => isOrderActive(order, now))
    .sort((a, b) => Date.parse(a.pickupAt) - Date.parse(b.pickupAt));
}

/** Orders that were stored at or after `deviceTime`. */
export function listOrdersStoredSince(
  queryClient: QueryClient,
  deviceTime: number,
): Order[] {
  return queryClient
    .getQueriesData<Order>({
      queryKey: queryKeys.orderDetails,
      predicate: query => query.state.dataUpdatedAt >= deviceTime,
    })
    .flatMap(([, order]) => order ?? []);
}

export function findPastOrder(
  queryClient: QueryClient,
  orderId: string | undefined,
): Order | undefined {
  return queryClient
    .getQueryData<InfiniteData<OrderPage>>(queryKeys.pastOrders)
    ?.pages.flatMap(page => page.orders)
    .find(order => order.id === orderId);
}

/** Writes an order from the server to every query that shows it. Returns the newest known copy. */
export function storeOrder(queryClient: QueryClient, received: Order): Order {
  const previous =
    queryClient.getQueryData<Order>(queryKeys.order(received.id)) ??
    findPastOrder(queryClient, received.id);
  const order = selectNewestCopy(queryClient, received);

  queryClient.setQueryData(queryKeys.order(order.id), order);
  queryClient.setQueryData<Order[]>(
    queryKeys.activeOrders,
    orders => orders && mergeActiveOrders(orders, [order]),
  );

  const isPast = !isOrderActive(order, getNow());
  if (
    isPast &&
    findPastOrder(queryClient, order.id)?.version !== order.version
  ) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.pastOrders });
  }
  // A status change can reserve, use or release the first-order coupon.
  if (previous?.status !== order.status) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.account });
    void queryClient.invalidateQueries({ queryKey: queryKeys.userOffers });
  }
  return order;
}

/** Calls `listener` with every stored order, whatever its source. Returns the unsubscribe function. */
export function subscribeToOrders(
  queryClient: QueryClient,
  listener: (order: Order) => void,
): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      matchQuery({ queryKey: queryKeys.orderDetails }, event.query)
    ) {
      listener(event.query.state.data);
    }
  });
}
