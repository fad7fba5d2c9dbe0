import { setTimeout as sleep } from 'node:timers/promises';
import { DISCOUNTED_TOTAL_CENTS } from '../support/orders';
import { runConcurrently } from '../support/runConcurrently';
import { CLOCK_SPEED } from './simulatedTime';

/** A scenario that runs `continueScenario` once its order is placed. Faults may end a checkout before that. */
function createOrderScenario(continueScenario, payerBehavior = {}) {
  return async context => {
    const { client } = context;
    const order = await client.payForCheckout(
      client.prepareCheckout({}, payerBehavior),
    );
    if (order) {
      await continueScenario({ ...context, order });
    }
  };
}

async function acceptPlacedOrders(client, orders) {
  for (const order of new Map(
    orders.filter(Boolean).map(placed => [placed.id, placed]),
  ).values()) {
    await client.setStatus(order, 'accepted');
  }
}

async function raceIdenticalPayments(client, checkout) {
  const orders = await runConcurrently(20, () =>
    client.payForCheckout(checkout),
  );
  await acceptPlacedOrders(client, orders);
}

export const SCENARIOS = {
  collect: createOrderScenario(async ({ client, order }) => {
    for (const status of ['accepted', 'ready', 'collected']) {
      await client.setStatus(order, status);
    }
  }),

  jumpToReady: createOrderScenario(({ client, order }) =>
    client.setStatus(order, 'ready'),
  ),

  cancel: createOrderScenario(({ client, order }) => client.cancelOrder(order)),

  reject: createOrderScenario(({ client, order }) =>
    client.setStatus(order, 'rejected'),
  ),

  cancelAsManager: createOrderScenario(async ({ client, order }) => {
    await client.setStatus(order, 'accepted');
    await client.setStatus(order, 'cancelled');
  }),

  declineAuthorization: ({ client }) =>
    client.payForCheckout(client.prepareCheckout({}, { declineCode: '5120' })),

  declineCapture: createOrderScenario(
    ({ client, order }) => client.setStatus(order, 'accepted'),
    { captureStatus: 'DECLINED' },
  ),

  abandonCheckout: ({ client }) =>
    client.payWithoutRetrying(client.prepareCheckout()),

  raceIdenticalPayments: ({ client }) =>
    raceIdenticalPayments(client, client.prepareCheckout()),

  // The processor would accept each of these calls as a payment of its own.
  async raceIdenticalSavedCardPayments({ client }) {
    const firstPayment = await client.approveCardToSave();
    await client.payForCheckout(
      client.prepareCheckout({ payment: firstPayment }),
    );
    for (const { type, id: token } of await client.listSavedMethods()) {
      await raceIdenticalPayments(
        client,
        client.prepareCheckout({ payment: { type, token } }),
      );
    }
  },

  raceCancelAgainstAccept: createOrderScenario(({ client, order, random }) =>
    Promise.all([
      client.setStatus(order, 'accepted'),
      sleep(random.drawBetween(0, 150)).then(() => client.cancelOrder(order)),
    ]),
  ),

  raceAcceptAgainstAutoReject: createOrderScenario(
    async ({ client, order, random, clock }) => {
      const remainingRealMs =
        (Date.parse(order.acceptDeadlineAt) - clock.now()) / CLOCK_SPEED;
      await sleep(Math.max(0, remainingRealMs - random.drawBetween(0, 400)));
      await client.setStatus(order, 'accepted');
    },
  ),

  async raceFirstOrderCoupons({ client, coupon }) {
    const overrides = {
      couponCode: coupon.code,
      expectedTotalCents: DISCOUNTED_TOTAL_CENTS,
    };
    const orders = await runConcurrently(10, () =>
      client.payForCheckout(client.prepareCheckout(overrides)),
    );
    await acceptPlacedOrders(client, orders);
  },

  raceAccountDeletion: createOrderScenario(({ client, order, random }) =>
    Promise.all([
      client.setStatus(order, 'accepted'),
      client.payWithoutRetrying(client.prepareCheckout()),
      sleep(random.drawBetween(0, 150)).then(client.deleteAccount),
    ]),
  ),
};
