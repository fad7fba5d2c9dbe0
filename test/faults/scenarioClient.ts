import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../support/apiClient';
import { createSignedInUser } from '../support/fixtures';
import { buildOrderRequest } from '../support/orders';

const RETRY_DELAY_MS = 150;
const ANSWER_TIMEOUT_MS = 120_000;
const RETRYABLE_CODES = [
  'payment_pending',
  'payment_unavailable',
  'not_taking_orders',
];

/** One traveler and the kitchen, on an unreliable network. `history` keeps what they were told. */
export async function createScenarioClient(environment, random) {
  const { servers, paypal, item, manager } = environment;
  const { user, token: travelerToken } = await createSignedInUser(environment);
  const history = {
    userId: user.id,
    checkouts: [] as any[],
    confirmations: [] as any[],
  };

  /** Returns null when there is no answer. */
  async function sendOnce(token, method, path, body?, headers?) {
    const url = random.drawElement(servers).getUrl();
    const response = url
      ? await createApiClient(url, token)
          .sendRequest(method, path, body, headers)
          .catch(() => null)
      : null;
    if (response?.body.pickupCode) {
      history.confirmations.push(response.body);
    }
    // Orders left to time out pause the restaurant.
    if (response?.body.code === 'not_taking_orders') {
      const restaurantPath = `/partner/restaurants/${item.restaurantId}`;
      await sendOnce(manager.token, 'PATCH', restaurantPath, {
        acceptingOrders: true,
      });
    }
    return response;
  }

  async function sendUntilAnswered(token, method, path, body?, headers?) {
    const deadline = Date.now() + ANSWER_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const response = await sendOnce(token, method, path, body, headers);
      if (
        response &&
        response.status < 500 &&
        !RETRYABLE_CODES.includes(response.body.code)
      ) {
        return response;
      }
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(
      `${method} ${path} had no definite answer in ${ANSWER_TIMEOUT_MS} ms`,
    );
  }

  const sendAsTraveler = (method, path, body?) =>
    sendUntilAnswered(travelerToken, method, path, body);
  const buildPayArguments = ({ request, idempotencyKey }) =>
    [
      travelerToken,
      'POST',
      '/orders',
      request,
      { 'idempotency-key': idempotencyKey },
    ] as const;

  return {
    history,

    prepareCheckout(overrides: any = {}, payerBehavior = {}) {
      const request = buildOrderRequest(item, overrides);
      const approval = {
        userId: user.id,
        amountCents: request.expectedTotalCents,
      };
      request.payment = overrides.payment ?? {
        type: 'card',
        token: paypal.createApprovedOrder(approval, payerBehavior),
      };
      const checkout = {
        request,
        idempotencyKey: randomUUID(),
        wasRefused: false,
      };
      history.checkouts.push(checkout);
      return checkout;
    },

    /** Returns the order, or null when the checkout was refused. */
    async payForCheckout(checkout) {
      const { status, body } = await sendUntilAnswered(
        ...buildPayArguments(checkout),
      );
      checkout.wasRefused ||= status !== 200;
      return status === 200 ? body : null;
    },

    payWithoutRetrying: checkout => sendOnce(...buildPayArguments(checkout)),

    /** Returns the `payment` of an order request. Its card is saved once it is authorized. */
    async approveCardToSave() {
      const { body: session } = await sendAsTraveler(
        'POST',
        '/payment-sessions',
        {
          type: 'card',
          amountCents: buildOrderRequest(item).expectedTotalCents,
          saveMethod: true,
        },
      );
      const { body: details } = await sendAsTraveler(
        'GET',
        `/payment-sessions/${session.id}`,
      );
      paypal.approveOrder(details.processorReference);
      return { type: 'card', token: details.processorReference };
    },

    listSavedMethods: async () =>
      (await sendAsTraveler('GET', '/payment-methods')).body.savedMethods,

    cancelOrder: order => sendAsTraveler('POST', `/orders/${order.id}/cancel`),

    setStatus: (order, status) =>
      sendUntilAnswered(
        manager.token,
        'POST',
        `/partner/orders/${order.id}/status`,
        {
          status,
          reason: 'Out of stock',
        },
      ),

    deleteAccount: () => sendAsTraveler('DELETE', '/account'),
  };
}
