import type { Order } from '../../core/api/orders';
import type { LiveHandlers } from '../../core/liveConnection';
import { ApiError, createOfflineError } from '../../src/api/ApiError';
import { createApiState } from '../../src/api/apiState';
import { cloneJson, createFakeApiData } from './fakeApiData';

export type FakeServer = ReturnType<typeof createFakeServer>;

function requireRecord<Value>(record: Value | undefined): Value {
  if (!record) {
    throw new ApiError('not_found', "We couldn't find that.", 404);
  }
  return record;
}

/** The data, fault switches and live channel behind one fake API. */
export function createFakeServer() {
  const data = createFakeApiData();
  const apiState = createApiState();
  const faults = { delayMs: 0, fail: false };
  const liveListeners = new Set<LiveHandlers['onMessage']>();

  function getOrder(orderId: string): Order {
    return requireRecord(data.orders.find(({ id }) => id === orderId));
  }

  return {
    data,
    apiState,
    liveListeners,
    getOrder,

    getMenu: (restaurantId: string) =>
      requireRecord(
        data.menus.find(menu => menu.restaurant.id === restaurantId),
      ),

    setFaults(changes: Partial<typeof faults>): void {
      Object.assign(faults, changes);
    },

    /** Changes an order and publishes it on the live channel. */
    updateOrder(orderId: string, changes: Partial<Order>): Order {
      const order = getOrder(orderId);
      Object.assign(order, { version: order.version + 1 }, changes);
      if (!faults.fail) {
        liveListeners.forEach(listener =>
          listener({ type: 'order', order: cloneJson(order) }),
        );
      }
      return order;
    },

    /** Turns `handler` into an API call that obeys the fault switches. */
    createEndpoint<Args extends unknown[], Body>(
      handler: (...args: Args) => Body,
    ) {
      return async (...args: Args): Promise<Body> => {
        if (faults.delayMs > 0) {
          await new Promise<void>(resolve =>
            setTimeout(resolve, faults.delayMs),
          );
        }
        if (faults.fail) {
          apiState.emitEvent({ type: 'unreachable' });
          throw createOfflineError();
        }
        apiState.emitEvent({ type: 'serverTime', epochMs: data.now });
        return cloneJson(handler(...args));
      };
    },
  };
}
