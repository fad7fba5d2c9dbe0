import type { PreboardApi } from '../../src/api/PreboardApi';
import { createFakeAccountApi } from './fakeApiAccount';
import { createFakeCatalogApi } from './fakeApiCatalog';
import { createFakeOrdersApi } from './fakeApiOrders';
import { createFakeServer } from './fakeApiServer';

/** An in-memory PreboardApi over the sample data, with the controls that screen tests drive it by. */
export function createFakeApi() {
  const server = createFakeServer();
  const { apiState, liveListeners } = server;

  const api: PreboardApi = {
    getToken: apiState.getToken,
    setToken: apiState.setToken,
    subscribe: apiState.subscribe,
    ...createFakeCatalogApi(server),
    ...createFakeAccountApi(server),
    ...createFakeOrdersApi(server),
    pingServer: server.createEndpoint(() => {}),
    buildImageUrl: (imagePath, width) =>
      `fake://api${imagePath}?width=${width}`,
    buildReceiptDownload: orderId => ({
      url: `fake://receipts/${orderId}`,
      headers: {},
    }),
    openLiveChannel(onMessage) {
      liveListeners.add(onMessage);
      return {
        reconnect: () => onMessage({ type: 'subscribed' }),
        close: () => liveListeners.delete(onMessage),
      };
    },
  };

  const controls = {
    data: server.data,
    setFaults: server.setFaults,
    updateOrder: server.updateOrder,
    expireSession: () => apiState.emitEvent({ type: 'unauthorized' }),
  };
  return { api, controls };
}
