import {
  focusManager,
  onlineManager,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { storeOrder } from './orderCache';
import { useActiveOrders } from './orders';
import { queryKeys } from './queryKeys';

/** Keeps the signed-in user's orders current, whichever screen is open. Mount it once. */
export function useLiveOrders(): void {
  const { api } = useServices();
  const { isSignedIn } = useSession();
  const queryClient = useQueryClient();

  useActiveOrders({ isPolling: true });

  useEffect(() => {
    if (!isSignedIn) {
      return;
    }
    const connection = api.openLiveChannel(message => {
      if (!api.getToken()) {
        return;
      }
      if (message.type === 'order') {
        storeOrder(queryClient, message.order);
      } else if (message.type === 'subscribed') {
        for (const queryKey of [
          queryKeys.activeOrders,
          queryKeys.orderDetails,
        ]) {
          // A request in flight may predate the subscription, so it is restarted.
          void queryClient
            .cancelQueries({ queryKey, type: 'active' })
            .then(() => queryClient.invalidateQueries({ queryKey }));
        }
      }
    });

    // A socket rarely survives suspension or a network change, and may not report it.
    function reconnectIfResumed(isResumed: boolean) {
      if (isResumed) {
        connection.reconnect();
      }
    }
    const unsubscribeFromFocus = focusManager.subscribe(reconnectIfResumed);
    const unsubscribeFromNetwork = onlineManager.subscribe(reconnectIfResumed);

    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      connection.close();
    };
  }, [api, isSignedIn, queryClient]);
}
