import { insertMenuItem, insertRestaurant } from '../../support/fixtures';
import { placeOrder } from '../../support/orders';
import { startPayPalMock } from '../../support/paypalMock';
import { createMockedPayPalProcessor } from '../../support/paypalProcessor';
import { startTestServer } from '../../support/testServer';

/** The total of one unit of the fixture item, with tax. */
export const SESSION_REQUEST = {
  type: 'card',
  amountCents: 1307,
  saveMethod: false,
};

/** The real server with the real PayPal adapter, against the wire mock. */
export async function startPayPalTestServer() {
  const mock = await startPayPalMock();
  const server = await startTestServer({
    paymentProcessor: createMockedPayPalProcessor(mock, {
      isGooglePayEnabled: false,
    }),
  });
  const restaurant = await insertRestaurant(server);
  const item = await insertMenuItem(server, restaurant.id);

  async function createSession(traveler, overrides = {}) {
    const { body: session } = await traveler.post('/payment-sessions', {
      ...SESSION_REQUEST,
      ...overrides,
    });
    const page = await server.guest.get(`/payment-sessions/${session.id}`);
    return { ...session, token: page.body.processorReference };
  }

  async function payForOrder(
    traveler,
    { saveMethod = false, behavior = {} } = {},
  ) {
    const { token } = await createSession(traveler, { saveMethod });
    mock.approveOrder(token, behavior);
    const order = await placeOrder(traveler, item, {
      payment: { type: 'card', token },
    });
    return { order, token, vaultToken: mock.findVaultToken(token) };
  }

  return {
    ...server,
    mock,
    item,
    createSession,
    payForOrder,
    async stop() {
      await server.stop();
      await mock.stop();
    },
  };
}

export async function listSavedMethods(traveler) {
  return (await traveler.get('/payment-methods')).body.savedMethods;
}
