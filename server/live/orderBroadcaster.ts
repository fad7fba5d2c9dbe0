import { createBatchQueue } from '../batchQueue';
import type { ServerContext } from '../context';
import type { OrderChangedEvent } from '../orders/orderEvents';
import { mapRowToOrder, selectVisibleOrderRows } from '../orders/orderRecords';
import type { SubscriberIndex } from './subscriberIndex';

const MAX_BATCH_SIZE = 200;

/** Returns a listener that sends each changed order to its subscribers. Events that arrive during a query share the next one. */
export function createOrderBroadcaster(
  { db, logger }: ServerContext,
  index: SubscriberIndex,
): (event: OrderChangedEvent) => void {
  async function broadcastBatch(events: OrderChangedEvent[]): Promise<void> {
    try {
      const orderIds = events.map(event => event.orderId);
      const rows = await selectVisibleOrderRows(db)
        .where('orders.id', 'in', orderIds)
        .execute();
      for (const order of rows.map(mapRowToOrder)) {
        for (const subscriber of index.listOrderSubscribers(order)) {
          void subscriber.sendMessage({ type: 'order', order });
        }
      }
    } catch (error) {
      logger.warn({ err: error }, 'Order broadcast failed');
      for (const subscriber of events.flatMap(index.listOrderSubscribers)) {
        subscriber.disconnect();
      }
    }
  }

  const enqueueEvent = createBatchQueue(MAX_BATCH_SIZE, broadcastBatch);

  return event => {
    if (index.listOrderSubscribers(event).length > 0) {
      void enqueueEvent(event);
    }
  };
}
