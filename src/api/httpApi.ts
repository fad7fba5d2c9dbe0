import { openLiveConnection } from '../../core/liveConnection';
import { createAccountApi } from './account';
import { createAirportsApi } from './airports';
import { createApiState } from './apiState';
import { createAuthApi } from './auth';
import { createCouponsApi } from './coupons';
import { buildAuthHeaders, createHttpClient } from './httpClient';
import { buildOrderPath, createOrdersApi } from './orders';
import { createPaymentsApi } from './payments';
import { createPlansApi } from './plans';
import type { PreboardApi } from './PreboardApi';
import { createRestaurantsApi } from './restaurants';

/** `baseUrl` is the API's absolute address, with no trailing slash. */
export function createHttpApi(baseUrl: string): PreboardApi {
  const state = createApiState();
  const client = createHttpClient(baseUrl, state);

  return {
    getToken: state.getToken,
    setToken: state.setToken,
    subscribe: state.subscribe,
    account: createAccountApi(client),
    airports: createAirportsApi(client),
    auth: createAuthApi(client),
    coupons: createCouponsApi(client),
    orders: createOrdersApi(client),
    payments: createPaymentsApi(client),
    plans: createPlansApi(client),
    restaurants: createRestaurantsApi(client),

    async pingServer() {
      await client.get('/ping');
    },

    buildImageUrl: (imagePath, width) =>
      `${baseUrl}${imagePath}?width=${width}`,

    buildReceiptDownload: orderId => ({
      url: `${baseUrl}${buildOrderPath(orderId)}/receipt.pdf`,
      headers: buildAuthHeaders(state),
    }),

    openLiveChannel(onMessage) {
      const token = state.getToken() ?? '';
      return openLiveConnection({
        apiUrl: baseUrl,
        subscription: { token },
        createSocket: url => new WebSocket(url),
        onMessage,
        onRefused() {
          if (token === state.getToken()) {
            state.emitEvent({ type: 'unauthorized' });
          }
        },
      });
    },
  };
}
