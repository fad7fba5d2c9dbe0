import type { LiveServerMessage } from '../../../core/api/live';
import { openLiveConnection } from '../../../core/liveConnection';
import { isOrderActive } from '../../../core/orderStatus';
import { API_URL } from '../api/client';
import { fetchOpenOrders, fetchOrder } from '../api/orders';
import { queryClient } from '../api/queryClient';
import { invalidateCatalog } from '../api/restaurants';
import { getNow } from '../api/serverClock';
import { staffAccessQuery } from '../api/staff';
import type { KitchenStore } from './kitchenStore';

const SYNC_INTERVAL_MS = 20_000;
const SYNC_RETRY_DELAY_MS = 3_000;

async function synchronizeOrders(
  store: KitchenStore,
  restaurantId: string,
): Promise<void> {
  // Read before the request: an order that arrives meanwhile is rightly absent from the response.
  const { ordersById, mergeOrders, removeOrders } = store.getState();
  const openOrders = await fetchOpenOrders(restaurantId);
  mergeOrders(openOrders);

  const openOrderIds = new Set(openOrders.map(order => order.id));
  const absentOrders = [...ordersById.values()].filter(
    order => !openOrderIds.has(order.id),
  );
  const now = getNow();
  removeOrders(absentOrders.filter(order => !isOrderActive(order, now)));
  // These closed while the socket was down, and a cancellation must still be announced.
  const staleOrders = absentOrders.filter(order => isOrderActive(order, now));
  mergeOrders(
    await Promise.all(staleOrders.map(order => fetchOrder(order.id))),
  );
}

/** Keeps `store` current through the live channel, with polling as the fallback. Returns the disconnect function. */
export function connectKitchen(
  store: KitchenStore,
  restaurantId: string,
  token: string,
): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  let syncTimer: number | undefined;

  async function synchronizeBoard() {
    const hasSyncFailed = await synchronizeOrders(store, restaurantId).then(
      () => false,
      () => true,
    );
    if (signal.aborted) {
      return;
    }
    store.setState(state => ({
      hasSyncFailed,
      hasLoaded: state.hasLoaded || !hasSyncFailed,
    }));
    window.clearTimeout(syncTimer);
    syncTimer = window.setTimeout(
      synchronizeBoard,
      hasSyncFailed ? SYNC_RETRY_DELAY_MS : SYNC_INTERVAL_MS,
    );
  }

  function handleMessage(message: LiveServerMessage) {
    if (message.type === 'order') {
      store.getState().mergeOrders([message.order]);
    }
    if (message.type === 'subscribed') {
      store.setState({ isSocketDown: false });
      void synchronizeBoard();
    }
    if (message.type === 'subscribed' || message.type === 'restaurant') {
      void invalidateCatalog(restaurantId);
    }
  }

  const connection = openLiveConnection({
    apiUrl: API_URL,
    subscription: { token, restaurantId },
    createSocket: url => new WebSocket(url),
    onMessage: handleMessage,
    onDisconnect: () => store.setState({ isSocketDown: true }),
    onRefused() {
      store.setState({ isSocketDown: true });
      // The refetch ends an expired session, or replaces the page when the role is gone.
      void queryClient.invalidateQueries(staffAccessQuery);
    },
  });

  // A socket can look open long after its network is gone.
  function handleNetworkChange() {
    store.setState({ isSocketDown: true });
    connection.reconnect();
  }

  window.addEventListener('online', handleNetworkChange, { signal });
  window.addEventListener('offline', handleNetworkChange, { signal });
  document.addEventListener('visibilitychange', synchronizeBoard, { signal });
  void synchronizeBoard();

  return () => {
    abortController.abort();
    window.clearTimeout(syncTimer);
    connection.close();
  };
}
