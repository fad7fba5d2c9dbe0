import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Order, OrderPage } from '../../core/api/orders';
import type { PreboardApi } from '../api/PreboardApi';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import {
  findPastOrder,
  listOrdersStoredSince,
  mergeActiveOrders,
  selectNewestCopy,
  storeOrder,
} from './orderCache';
import { queryKeys } from './queryKeys';

/** The fallback for when the live channel is down. */
const ORDER_POLL_INTERVAL_MS = 20_000;

interface PollingOptions {
  isPolling?: boolean;
}

async function fetchAllActivePages(api: PreboardApi): Promise<Order[]> {
  const orders: Order[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.orders.listOrders({ scope: 'active', cursor });
    orders.push(...page.orders);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return orders;
}

// Sign-out aborts `signal`; a response that arrives later must not refill the cache.
async function fetchOrder(
  api: PreboardApi,
  queryClient: QueryClient,
  orderId: string,
  signal: AbortSignal,
): Promise<Order> {
  const order = await api.orders.getOrder(orderId);
  return signal.aborted ? order : storeOrder(queryClient, order);
}

async function fetchActiveOrders(
  api: PreboardApi,
  queryClient: QueryClient,
  signal: AbortSignal,
): Promise<Order[]> {
  const requestedAt = Date.now();
  const fetchedOrders = await fetchAllActivePages(api);
  if (signal.aborted) {
    return fetchedOrders;
  }
  for (const order of fetchedOrders) {
    queryClient.setQueryData(
      queryKeys.order(order.id),
      selectNewestCopy(queryClient, order),
    );
  }
  const activeOrders = mergeActiveOrders(
    fetchedOrders,
    listOrdersStoredSince(queryClient, requestedAt),
  );

  // An order that left the list ended while no live message could arrive.
  const previousOrders =
    queryClient.getQueryData<Order[]>(queryKeys.activeOrders) ?? [];
  for (const { id } of previousOrders) {
    if (!activeOrders.some(order => order.id === id)) {
      queryClient
        .query({
          queryKey: queryKeys.order(id),
          queryFn: context => fetchOrder(api, queryClient, id, context.signal),
        })
        .catch(() => {});
    }
  }
  return activeOrders;
}

/** Earliest pickup first. */
export function useActiveOrders({ isPolling }: PollingOptions = {}) {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.activeOrders,
    queryFn: ({ client, signal }) => fetchActiveOrders(api, client, signal),
    enabled: useSession().isSignedIn,
    refetchInterval: query =>
      isPolling && query.state.data?.length ? ORDER_POLL_INTERVAL_MS : false,
  });
}

function flattenPages(data: InfiniteData<OrderPage>): Order[] {
  return data.pages.flatMap(page => page.orders);
}

/** Newest first. */
export function usePastOrders() {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.pastOrders,
    queryFn: ({ pageParam }) =>
      api.orders.listOrders({ scope: 'past', cursor: pageParam ?? undefined }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    enabled: useSession().isSignedIn,
  });
}

export function useOrder(
  orderId: string | undefined,
  { isPolling }: PollingOptions = {},
) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  // Seeds the query from the history, so that a receipt opens offline. Unlike
  // `initialData`, this copy does not survive the reset at sign-out.
  useEffect(() => {
    const queryKey = queryKeys.order(orderId);
    if (!queryClient.getQueryData(queryKey)) {
      queryClient.setQueryData(queryKey, findPastOrder(queryClient, orderId), {
        updatedAt: queryClient.getQueryState(queryKeys.pastOrders)
          ?.dataUpdatedAt,
      });
    }
  }, [queryClient, orderId]);

  return useQuery({
    queryKey: queryKeys.order(orderId),
    queryFn: orderId
      ? ({ signal }) => fetchOrder(api, queryClient, orderId, signal)
      : skipToken,
    enabled: useSession().isSignedIn,
    refetchInterval: isPolling ? ORDER_POLL_INTERVAL_MS : false,
  });
}

/** A mutation whose resulting order is stored, unless the session ended meanwhile. */
function useOrderMutation<Variables>(
  changeOrder: (variables: Variables) => Promise<Order>,
) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: changeOrder,
    onMutate: () => ({ token: api.getToken() }),
    onSuccess(order, _variables, { token }) {
      if (token === api.getToken()) {
        storeOrder(queryClient, order);
      }
    },
    // A refusal means that the cached status is out of date.
    onError() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.orderDetails });
    },
  });
}

export function useCancelOrder() {
  const { api } = useServices();
  return useOrderMutation((orderId: string) => api.orders.cancelOrder(orderId));
}

/** `pickupAt` is an ISO 8601 instant. */
export function useRescheduleOrder() {
  const { api } = useServices();
  return useOrderMutation(
    ({ orderId, pickupAt }: { orderId: string; pickupAt: string }) =>
      api.orders.rescheduleOrder(orderId, pickupAt),
  );
}
