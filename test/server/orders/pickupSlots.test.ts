import { buildDailyHours } from '../../support/fixtures';
import {
  buildScheduledPickup,
  placeOrder,
  setOrderStatus,
  submitCancellation,
  submitOrder,
} from '../../support/orders';
import { runConcurrently } from '../../support/runConcurrently';
import {
  countOutcomes,
  crew,
  DECLINED_PAYMENT,
  expectError,
  fetchBoardOrders,
  item,
  listLedgerStates,
  openRestaurant,
  restaurant,
  server,
  setUpOrderTests,
  traveler,
} from './orderTestContext';

setUpOrderTests();

const SLOT = '2027-01-11T19:00:00.000Z';
const LATER_SLOT = '2027-01-11T21:00:00.000Z';

async function fetchSlots() {
  return (await server.guest.get(`/restaurants/${restaurant.id}/slots`)).body;
}

function submitReschedule(order, pickupAt) {
  return traveler.post(`/orders/${order.id}/reschedule`, { pickupAt });
}

test('a closed restaurant offers no ASAP, and starts at opening plus prep time', async () => {
  await openRestaurant({
    hours: buildDailyHours('05:00', '11:00'),
    prepMinutes: 20,
  });

  const { asap, slots } = await fetchSlots();

  expect(asap).toBe(false);
  expect(slots.slice(0, 2)).toEqual([
    '2027-01-12T10:20:00.000Z',
    '2027-01-12T10:30:00.000Z',
  ]);
});

describe('a limit of two orders per quarter hour', () => {
  beforeEach(() => openRestaurant({ slotOrderLimit: 2 }));

  const fillSlot = () =>
    runConcurrently(2, () =>
      placeOrder(traveler, item, buildScheduledPickup(SLOT)),
    );

  test('holds under ten concurrent orders', async () => {
    const responses = await runConcurrently(10, () =>
      submitOrder(traveler, item, buildScheduledPickup(SLOT)),
    );

    expect(countOutcomes(responses)).toEqual({ placed: 2, slot_full: 8 });
    expect(await listLedgerStates()).toHaveLength(2);
  });

  test('removes a full slot, and no other, from the picker', async () => {
    const { slots } = await fetchSlots();
    await fillSlot();

    expect((await fetchSlots()).slots).toEqual(
      slots.filter(slot => slot !== SLOT),
    );
    expect(slots).toContain(SLOT);
  });

  test('counts ASAP orders', async () => {
    await runConcurrently(2, () => placeOrder(traveler, item));

    expect((await fetchSlots()).asap).toBe(false);
    expectError(await submitOrder(traveler, item), 409, 'slot_full');
  });

  test('does not count a cancelled order', async () => {
    const [order] = await fillSlot();
    await submitCancellation(traveler, order);

    expect((await fetchSlots()).slots).toContain(SLOT);
  });

  test('does not count a declined checkout', async () => {
    await runConcurrently(2, () =>
      submitOrder(traveler, item, DECLINED_PAYMENT),
    );

    expect((await fetchSlots()).asap).toBe(true);
  });

  test('holds when reschedules race new orders', async () => {
    const orders = await fillSlot();

    const responses = await Promise.all(
      orders.flatMap(order => [
        submitReschedule(order, LATER_SLOT),
        submitOrder(traveler, item, buildScheduledPickup(LATER_SLOT)),
      ]),
    );

    expect(countOutcomes(responses)).toEqual({ placed: 2, slot_full: 2 });
  });
});

describe('rescheduling', () => {
  let order;
  beforeEach(async () => {
    order = await setOrderStatus(
      crew,
      await placeOrder(traveler, item),
      'accepted',
    );
  });

  const submitStart = () =>
    crew.post(`/partner/orders/${order.id}/status`, {
      status: 'preparing',
      expectedPickupAt: order.pickupAt,
    });

  test('moves the pickup and the estimate on the board', async () => {
    await submitReschedule(order, SLOT);

    expect(await fetchBoardOrders()).toMatchObject([
      { pickupType: 'scheduled', pickupAt: SLOT, readyEstimateAt: SLOT },
    ]);
  });

  test.each([
    ['slot_passed', '2027-01-11T17:00:00Z'],
    ['slot_unavailable', '2027-01-11T19:07:00Z'],
    ['slot_unavailable', '2027-01-19T19:00:00Z'],
  ])('refuses with %s for %s', async (code, pickupAt) => {
    expectError(await submitReschedule(order, pickupAt), 422, code);
  });

  test('is refused once the kitchen has started', async () => {
    await submitStart();

    expectError(await submitReschedule(order, SLOT), 409, 'cannot_reschedule');
  });

  test('stops a start that was meant for the old time', async () => {
    await submitReschedule(order, SLOT);

    expect((await submitStart()).body).toEqual({
      code: 'order_rescheduled',
      message: `The traveler has moved order ${order.pickupCode} to Mon, Jan 11, 2:00 PM EST.`,
    });
  });

  test("has exactly one winner in a race with the kitchen's start", async () => {
    const responses = await Promise.all([
      submitReschedule(order, SLOT),
      submitStart(),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });
});
