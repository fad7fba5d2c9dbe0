import { MINUTE_MS } from '../../../core/time';
import { createSignedInUser } from '../../support/fixtures';
import {
  placeOrder,
  setOrderStatus,
  submitCancellation,
  submitOrderStatus,
} from '../../support/orders';
import { runConcurrently } from '../../support/runConcurrently';
import {
  advanceMinutes,
  countOutcomes,
  crew,
  expectError,
  fetchOrder,
  interceptProcessor,
  item,
  listLedgerStates,
  manager,
  server,
  setUpOrderTests,
  traveler,
} from './orderTestContext';

setUpOrderTests();

let order;
beforeEach(async () => {
  order = await placeOrder(traveler, item);
});

function submitDelay(minutes) {
  return crew.post(`/partner/orders/${order.id}/delay`, { minutes });
}

function getMinutesLate({ readyEstimateAt, pickupAt }) {
  return Math.round(
    (Date.parse(readyEstimateAt) - Date.parse(pickupAt)) / MINUTE_MS,
  );
}

describe('staff', () => {
  test('accepting captures the payment', async () => {
    const accepted = await setOrderStatus(crew, order, 'accepted');

    expect(accepted).toMatchObject({
      status: 'accepted',
      payment: { state: 'captured' },
    });
    expect(await listLedgerStates()).toEqual(['captured']);
  });

  test('a jump to ready passes through every status between', async () => {
    const ready = await setOrderStatus(crew, order, 'ready');

    expect(ready.statusHistory.map(event => event.status)).toEqual([
      'placed',
      'accepted',
      'preparing',
      'ready',
    ]);
    expect(await listLedgerStates()).toEqual(['captured']);
  });

  test('several tablets accepting at once capture once and agree', async () => {
    const capture = interceptProcessor('capturePayment', callOriginal =>
      callOriginal(),
    );

    const responses = await runConcurrently(5, () =>
      submitOrderStatus(crew, order, 'accepted'),
    );

    expect(countOutcomes(responses)).toEqual({ accepted: 5 });
    expect(capture).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['ready', 'preparing', 'invalid_transition'],
    ['accepted', 'placed', 'invalid_transition'],
    ['accepted', 'rejected', 'invalid_transition'],
    ['rejected', 'accepted', 'order_closed'],
    ['collected', 'cancelled', 'order_closed'],
  ])('%s cannot become %s', async (from, to, code) => {
    await setOrderStatus(manager, order, from);

    expectError(
      await submitOrderStatus(manager, order, to, 'A reason'),
      409,
      code,
    );
  });

  test('rejecting releases the hold and shows the traveler the reason', async () => {
    await setOrderStatus(crew, order, 'rejected', 'Out of buns');

    expect(await fetchOrder(order)).toMatchObject({
      status: 'rejected',
      statusReason: 'Out of buns',
    });
    expect(await listLedgerStates()).toEqual(['voided']);
  });

  test('a manager cancels an accepted order with a full refund', async () => {
    await setOrderStatus(crew, order, 'preparing');

    const cancelled = await setOrderStatus(
      manager,
      order,
      'cancelled',
      'The grill broke',
    );

    expect(cancelled.payment.state).toBe('refunded');
    expect(await listLedgerStates()).toEqual(['refunded']);
  });

  test('a cancellation needs a reason', async () => {
    expectError(
      await submitOrderStatus(manager, order, 'cancelled', ' '),
      422,
      'reason_required',
    );
  });

  test('crew cannot cancel', async () => {
    expectError(
      await submitOrderStatus(crew, order, 'cancelled', 'A reason'),
      403,
      'forbidden',
    );
  });

  test('a change is recorded with who made it', async () => {
    await setOrderStatus(crew, order, 'accepted');

    const events = await server.db
      .selectFrom('auditEvents')
      .select('summary')
      .where('actorUserId', '=', crew.user.id)
      .execute();
    expect(events).toEqual([
      { summary: `Order ${order.pickupCode}: Placed to Accepted` },
    ]);
  });
});

describe('the ready estimate', () => {
  test('stays at the pickup time after a prompt acceptance', async () => {
    expect(
      (await setOrderStatus(crew, order, 'accepted')).readyEstimateAt,
    ).toBe(order.pickupAt);
  });

  test('moves with a late acceptance', async () => {
    await advanceMinutes(6);

    expect(getMinutesLate(await setOrderStatus(crew, order, 'accepted'))).toBe(
      6,
    );
  });

  test('moves with each delay', async () => {
    await submitDelay(5);
    await submitDelay(10);

    expect(getMinutesLate(await fetchOrder(order))).toBe(15);
  });

  test('is delayed from now once it has passed', async () => {
    await setOrderStatus(crew, order, 'preparing');
    await advanceMinutes(35);

    expect(getMinutesLate((await submitDelay(5)).body)).toBe(25);
  });

  test('cannot be delayed once the order is ready', async () => {
    await setOrderStatus(crew, order, 'ready');

    expectError(await submitDelay(5), 409, 'invalid_transition');
  });
});

describe('the traveler', () => {
  test('cancels a placed order, which releases the hold', async () => {
    const { body } = await submitCancellation(traveler, order);

    expect(body).toMatchObject({
      status: 'cancelled',
      payment: { state: 'voided' },
    });
    expect(await listLedgerStates()).toEqual(['voided']);
  });

  test('can repeat a cancellation whose response was lost', async () => {
    const first = await submitCancellation(traveler, order);

    expect((await submitCancellation(traveler, order)).body).toEqual(
      first.body,
    );
  });

  test('cannot cancel an accepted order', async () => {
    await setOrderStatus(crew, order, 'accepted');

    expectError(
      await submitCancellation(traveler, order),
      409,
      'cannot_cancel',
    );
  });

  test('either wins or loses a race against acceptance, and the money follows', async () => {
    const [cancellation, acceptance] = await Promise.all([
      submitCancellation(traveler, order),
      submitOrderStatus(crew, order, 'accepted'),
    ]);

    expect([cancellation.status, acceptance.status].sort()).toEqual([200, 409]);
    expect((await listLedgerStates()).join()).toMatch(
      acceptance.status === 200 ? /^captured$/ : /^(voided|refunded)$/,
    );
  });

  test.each([
    ['GET', '', undefined],
    ['GET', '/receipt.pdf', undefined],
    ['POST', '/cancel', undefined],
    ['POST', '/reschedule', { pickupAt: '2027-01-11T19:00:00Z' }],
    ['POST', '/notified', { status: 'ready' }],
  ])(
    "gets a 404 for %s /orders/:id%s on another person's order",
    async (method, suffix, body) => {
      const stranger = await createSignedInUser(server);

      expectError(
        await stranger.sendRequest(
          method,
          `/orders/${order.id}${suffix}`,
          body,
        ),
        404,
        'not_found',
      );
    },
  );
});
