import { randomUUID } from 'node:crypto';
import { insertAirport, insertCoupon } from '../../support/fixtures';
import {
  DISCOUNTED_TOTAL_CENTS,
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
  item,
  listLedgerStates,
  listStoredOrders,
  restaurant,
  server,
  setUpOrderTests,
  traveler,
} from './orderTestContext';

setUpOrderTests();

function submitValidation(client, code, subtotalCents = 1200) {
  return client.post('/coupons/validate', {
    code,
    restaurantId: restaurant.id,
    subtotalCents,
  });
}

function submitDiscountedOrder(coupon, overrides = {}) {
  return submitOrder(traveler, item, {
    couponCode: coupon.code,
    expectedTotalCents: DISCOUNTED_TOTAL_CENTS,
    ...overrides,
  });
}

async function listOfferCodes(client, query = '') {
  return (await client.get(`/coupons${query}`)).body.map(coupon => coupon.code);
}

describe('validation', () => {
  test('gives a guest the discount, whatever the case and spacing of the code', async () => {
    const coupon = await insertCoupon(server, { firstOrderOnly: true });

    const response = await submitValidation(
      server.guest,
      ` ${coupon.code.toLowerCase()} `,
    );

    expect(response.body).toMatchObject({
      discountCents: 120,
      coupon: { code: coupon.code },
    });
  });

  test.each([
    ['coupon_inactive', { active: false }],
    ['coupon_expired', { expiresAt: new Date('2027-01-01') }],
    ['coupon_below_minimum', { minSubtotalCents: 1201 }],
    ['coupon_wrong_restaurant', { restaurantIds: [randomUUID()] }],
  ])('refuses with %s', async (code, overrides) => {
    const coupon = await insertCoupon(server, overrides);

    expectError(await submitValidation(traveler, coupon.code), 422, code);
  });

  test('refuses an unknown code', async () => {
    expectError(
      await submitValidation(traveler, 'UNKNOWN'),
      422,
      'coupon_not_found',
    );
  });
});

describe('at checkout', () => {
  test('tax applies to the discounted subtotal', async () => {
    const { body } = await submitDiscountedOrder(await insertCoupon(server));

    expect(body).toMatchObject({
      discountCents: 120,
      taxCents: 96,
      totalCents: 1176,
    });
  });

  test('a withdrawn coupon is refused, never charged at full price', async () => {
    const coupon = await insertCoupon(server, { active: false });

    expectError(await submitDiscountedOrder(coupon), 422, 'coupon_inactive');
    expect(await listStoredOrders()).toEqual([]);
  });

  test('a zero total is placed and accepted without the processor', async () => {
    const coupon = await insertCoupon(server, { value: 100 });
    const { body: order } = await submitDiscountedOrder(coupon, {
      expectedTotalCents: 0,
      payment: null,
    });

    const accepted = await setOrderStatus(crew, order, 'accepted');

    expect(accepted).toMatchObject({
      status: 'accepted',
      payment: { state: 'not_required' },
    });
    expect(await listLedgerStates()).toEqual([]);
  });
});

describe('a first-order coupon', () => {
  let coupon;
  beforeEach(async () => {
    coupon = await insertCoupon(server, { firstOrderOnly: true });
  });

  test('discounts one of ten concurrent orders', async () => {
    const responses = await runConcurrently(10, () =>
      submitDiscountedOrder(coupon),
    );

    expect(countOutcomes(responses)).toEqual({ placed: 1, coupon_reserved: 9 });
    expect(await listLedgerStates()).toEqual(['authorized']);
  });

  test('is released by a decline', async () => {
    await submitDiscountedOrder(coupon, DECLINED_PAYMENT);

    expect((await submitDiscountedOrder(coupon)).status).toBe(200);
  });

  test('is released by a cancellation', async () => {
    await submitCancellation(
      traveler,
      (
        await submitDiscountedOrder(coupon)
      ).body,
    );

    expect((await submitDiscountedOrder(coupon)).status).toBe(200);
  });

  test('is released by a rejection', async () => {
    await setOrderStatus(
      crew,
      (
        await submitDiscountedOrder(coupon)
      ).body,
      'rejected',
    );

    expect((await submitDiscountedOrder(coupon)).status).toBe(200);
  });

  test('ends when any order of the user is accepted', async () => {
    await setOrderStatus(crew, await placeOrder(traveler, item), 'accepted');

    expect((await traveler.get('/account')).body.firstOrderUsed).toBe(true);
    expectError(
      await submitDiscountedOrder(coupon),
      422,
      'coupon_first_order_only',
    );
  });

  test('is not offered while an order holds it', async () => {
    expect(await listOfferCodes(traveler)).toContain(coupon.code);

    await submitDiscountedOrder(coupon);
    expect(await listOfferCodes(traveler)).not.toContain(coupon.code);
  });

  test('is not offered after the first order', async () => {
    await setOrderStatus(crew, await placeOrder(traveler, item), 'accepted');

    expect(await listOfferCodes(traveler)).not.toContain(coupon.code);
  });
});

describe('offers', () => {
  test.each([
    ['inactive', { active: false }],
    ['expired', { expiresAt: new Date('2027-01-01') }],
  ])('omit an %s coupon', async (_name, overrides) => {
    const coupon = await insertCoupon(server, overrides);

    expect(await listOfferCodes(server.guest)).not.toContain(coupon.code);
  });

  test("list a restaurant's coupon only at its airport", async () => {
    const coupon = await insertCoupon(server, {
      restaurantIds: [restaurant.id],
    });
    const otherAirport = await insertAirport(server, { code: 'LAX' });

    expect(
      await listOfferCodes(traveler, `?airportId=${restaurant.airportId}`),
    ).toContain(coupon.code);
    expect(
      await listOfferCodes(traveler, `?airportId=${otherAirport.id}`),
    ).not.toContain(coupon.code);
  });
});
