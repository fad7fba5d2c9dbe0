import websocket from '@fastify/websocket';
import { LIVE_PATH } from '../../core/api/live';
import { ACCESS_REVOKED_CHANNEL } from '../auth/accessEvents';
import { CATALOG_CHANGED_CHANNEL } from '../catalog/catalogEvents';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { HttpError } from '../http/httpError';
import { ORDER_CHANGED_CHANNEL } from '../orders/orderEvents';
import { acceptLiveConnection } from './liveConnection';
import { createOrderBroadcaster } from './orderBroadcaster';
import { createSubscriberIndex, type SubscriberIndex } from './subscriberIndex';

const MAX_CLIENT_MESSAGE_BYTES = 1024;

/** After a gap in events. One at a time, which spreads the clients' refetches. */
async function resynchronizeSubscribers(index: SubscriberIndex): Promise<void> {
  for (const subscriber of index.listAllSubscribers()) {
    await subscriber.reauthorize();
    await subscriber.sendMessage({ type: 'subscribed' });
  }
}

function subscribeToEvents(
  context: ServerContext,
  index: SubscriberIndex,
): void {
  const { events } = context;
  events.subscribe(
    ORDER_CHANGED_CHANNEL,
    createOrderBroadcaster(context, index),
  );
  events.subscribe(ACCESS_REVOKED_CHANNEL, ({ userId }) =>
    index.reauthorizeUser(userId),
  );
  events.subscribe(CATALOG_CHANGED_CHANNEL, ({ restaurantId }) => {
    if (restaurantId) {
      for (const subscriber of index.listRestaurantSubscribers(restaurantId)) {
        void subscriber.sendMessage({ type: 'restaurant', restaurantId });
      }
    }
  });
  events.onReconnect(() => resynchronizeSubscribers(index));
}

export async function registerLiveModule(
  app: HttpApp,
  context: ServerContext,
): Promise<void> {
  const index = createSubscriberIndex();
  subscribeToEvents(context, index);

  await app.register(websocket, {
    options: { maxPayload: MAX_CLIENT_MESSAGE_BYTES },
    // The default logs a client's malformed frame as a server error.
    errorHandler(error, socket, request) {
      request.log.debug({ err: error }, 'WebSocket failed');
      socket.terminate();
    },
    // The default waits for each closing handshake, which a phone without signal never completes.
    preClose(done) {
      this.websocketServer.clients.forEach(socket => socket.terminate());
      this.websocketServer.close(done);
    },
  });
  app.route({
    method: 'GET',
    url: LIVE_PATH,
    config: { access: 'public' },
    schema: {
      summary:
        'WebSocket of order changes; its first message carries the token',
    },
    wsHandler: socket => acceptLiveConnection(context, index, socket),
    handler() {
      throw new HttpError(
        426,
        'upgrade_required',
        'Connect to this address with a WebSocket.',
      );
    },
  });
}
