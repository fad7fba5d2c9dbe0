import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../../core/time';
import { buildDailyHours, insertMenuItem } from '../../support/fixtures';
import {
  buildOrderRequest,
  buildScheduledPickup,
  placeOrder,
  submitOrder,
} from '../../support/orders';
import { runConcurrently } from '../../support/runConcurrently';
import {
  advanceMinutes,
  DECLINED_PAYMENT,
  expectError,
  fetchOrder,
  item,
  listStoredOrders,
  openRestaurant,
  restaurant,
  server,
  setUpOrderTests,
  traveler,
  updateRow,
} from './orderTestContext';

setUpOrderTests();

const SIZE_GROUP = {
  id: 'size',
  name: 'Size',
  required: true,
  min: 1,
  max: 1,
  options: [
    { id: 'small', name: 'Small', priceCents: 0, soldOut: false },
    { id: 'large', name: 'Large', priceCents: 150, soldOut: false },
    { id: 'giant', name: 'Giant', priceCents: 300, soldOut: true },
  ],
};

function insertLatte() {
  return insertMenuItem(server, restaurant.id, {
    name: 'Latte',
    priceCents: 450,
    modifierGroups: [SIZE_GROUP],
  });
}

function buildLines(overrides) {
  return {
    lines: [{ itemId: item.id, optionIds: [], quantity: 1, ...overrides }],
  };
}

async function expectRefusal(overrides, status, code) {
  const entryCount = server.paymentProcessor.listLedger().length;
  const response = await submitOrder(traveler, item, overrides);

  expectError(response, status, code);
  expect(await listStoredOrders()).toEqual([]);
  expect(server.paymentProcessor.listLedger()).toHaveLength(entryCount);
  return response.body.message;
}

describe('placing an order', () => {
  test('prices lines, options and tax on the server', async () => {
    const latte = await insertLatte();
    const order = await placeOrder(traveler, item, {
      ...buildLines({
        itemId: latte.id,
        optionIds: ['large'],
        quantity: 2,
        unitCents: 1,
      }),
      expectedTotalCents: 1307,
    });

    expect(order).toMatchObject({
      lines: [
        { name: 'Latte', optionNames: ['Large'], quantity: 2, unitCents: 600 },
      ],
      subtotalCents: 1200,
      taxCents: 107,
      totalCents: 1307,
    });
  });

  test('holds the total without charging it', async () => {
    const order = await placeOrder(traveler, item);

    expect(order).toMatchObject({
      status: 'placed',
      payment: { state: 'authorized' },
    });
    expect(server.paymentProcessor.listLedger()).toContainEqual({
      orderId: order.id,
      amountCents: 1307,
      state: 'authorized',
    });
  });

  test('answers with exactly what it stored', async () => {
    const order = await placeOrder(traveler, item, {
      note: `Extra "sauce"; <b>'s'</b> 🙏`,
    });

    expect(await fetchOrder(order)).toEqual(order);
  });

  test('gives a six-character pickup code without look-alikes', async () => {
    const orders = await runConcurrently(20, () => placeOrder(traveler, item));

    for (const { pickupCode } of orders) {
      expect(pickupCode).toMatch(/^[^0O1IL5S2Z8B]{6}$/);
    }
  });

  test('sets an ASAP pickup to now plus prep time, rush minutes included', async () => {
    await openRestaurant({ prepMinutes: 15, extraPrepMinutes: 10 });
    const order = await placeOrder(traveler, item);

    expect(Date.parse(order.pickupAt) - Date.parse(order.createdAt)).toBe(
      25 * MINUTE_MS,
    );
  });

  test('keeps the order as purchased when the menu and restaurant change', async () => {
    const order = await placeOrder(traveler, item);
    await updateRow('menuItems', item.id, { name: 'Renamed', priceCents: 1 });
    await updateRow('restaurants', restaurant.id, {
      name: 'Renamed',
      taxRateMillionths: 0,
    });

    expect(await fetchOrder(order)).toEqual(order);
  });

  test("a decline gives the processor's reason and lists no order", async () => {
    const response = await submitOrder(traveler, item, DECLINED_PAYMENT);

    expectError(response, 402, 'payment_declined');
    expect(response.body.message).toMatch(/insufficient funds/);
    expect((await traveler.get('/orders')).body.orders).toEqual([]);
  });
});

describe('bad input stores and charges nothing', () => {
  test.each([
    ['quantity 0', { quantity: 0 }],
    ['quantity 21', { quantity: 21 }],
    ['a fractional quantity', { quantity: 1.5 }],
    ['a 141-character note', { note: 'a'.repeat(141) }],
    ['a NUL in its note', { note: 'a\0b' }],
    ['an unpaired surrogate in its note', { note: '\ud83d' }],
    ['a malformed item id', { itemId: 'burger' }],
  ])('a line with %s', (_name, line) =>
    expectRefusal(buildLines(line), 400, 'invalid_request'),
  );

  test.each([
    ['no lines', { lines: [] }],
    ['a 251-character note', { note: 'a'.repeat(251) }],
    ['a NUL in the coupon code', { couponCode: 'A\0' }],
    ['a scheduled pickup without a time', { pickupType: 'scheduled' }],
    [
      'a pickup time that is no instant',
      { pickupType: 'scheduled', pickupAt: 'noon' },
    ],
  ])('an order with %s', (_name, overrides) =>
    expectRefusal(overrides, 400, 'invalid_request'),
  );

  test.each([
    ['a skipped required choice', [], 'invalid_selection'],
    [
      'two choices where one is allowed',
      ['small', 'large'],
      'invalid_selection',
    ],
    ['an option of another item', ['extra-cheese'], 'option_unavailable'],
    ['a sold-out option', ['giant'], 'option_sold_out'],
  ])('%s', async (_name, optionIds, code) => {
    const latte = await insertLatte();

    await expectRefusal(buildLines({ itemId: latte.id, optionIds }), 422, code);
  });

  test("another restaurant's item", async () => {
    const otherItem = item;
    await openRestaurant();

    await expectRefusal(
      buildLines({ itemId: otherItem.id }),
      422,
      'item_unavailable',
    );
  });

  test('an unknown restaurant', () =>
    expectRefusal({ restaurantId: randomUUID() }, 404, 'not_found'));

  test('no payment', () =>
    expectRefusal({ payment: null }, 422, 'payment_required'));

  test('an unknown payment token', () =>
    expectRefusal(
      { payment: { type: 'card', token: 'unknown' } },
      422,
      'payment_token_invalid',
    ));

  test('a subtotal above the limit', async () => {
    await updateRow('menuItems', item.id, { priceCents: 100_000 });

    await expectRefusal(buildLines({ quantity: 11 }), 422, 'order_too_large');
  });

  test('broken JSON', async () => {
    const response = await traveler.post('/orders', '{"lines": [', {
      'idempotency-key': 'key',
    });

    expect(response.status).toBe(400);
  });

  test('no idempotency key', async () => {
    const response = await traveler.post('/orders', buildOrderRequest(item));

    expectError(response, 400, 'invalid_request');
    expect(response.body.message).toContain('Idempotency-Key');
  });
});

describe('checkout guards', () => {
  test('a sold-out item is named', async () => {
    await updateRow('menuItems', item.id, { soldOut: true });

    expect(await expectRefusal({}, 422, 'item_sold_out')).toContain('Burger');
  });

  test('a paused restaurant is not taking orders', async () => {
    await updateRow('restaurants', restaurant.id, { acceptingOrders: false });

    expect(await expectRefusal({}, 409, 'not_taking_orders')).toContain(
      'Not taking orders',
    );
  });

  test('a changed price is shown before any charge', async () => {
    await updateRow('menuItems', item.id, { priceCents: 1400 });

    expect(await expectRefusal({}, 409, 'price_changed')).toContain(
      'from $13.07 to $15.24',
    );
  });

  test('a slot that has passed is refused, not moved', async () => {
    await advanceMinutes(31);

    await expectRefusal(
      buildScheduledPickup('2027-01-11T17:45:00Z'),
      422,
      'slot_passed',
    );
  });

  test('a slot outside opening hours is refused', async () => {
    await openRestaurant({ hours: buildDailyHours('06:00', '14:00') });

    await expectRefusal(
      buildScheduledPickup('2027-01-11T20:00:00Z'),
      422,
      'slot_unavailable',
    );
  });

  test('ASAP is refused when the restaurant closes within the prep time', async () => {
    await openRestaurant({ hours: buildDailyHours('06:00', '12:10') });

    await expectRefusal({}, 422, 'asap_unavailable');
  });
});

describe('limits per user', () => {
  test('ten declines block checkout for 15 minutes', async () => {
    await runConcurrently(10, () =>
      submitOrder(traveler, item, DECLINED_PAYMENT),
    );
    expectError(await submitOrder(traveler, item), 429, 'too_many_declines');

    await advanceMinutes(15);
    expect((await submitOrder(traveler, item)).status).toBe(200);
  });

  test('100 unconfirmed orders block another', async () => {
    await runConcurrently(100, () => placeOrder(traveler, item));

    expectError(await submitOrder(traveler, item), 429, 'too_many_open_orders');
  });
});
