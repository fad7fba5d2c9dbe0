import { randomUUID } from 'node:crypto';
import {
  createSignedInStaff,
  insertAirport,
  insertRestaurant,
} from '../../support/fixtures';
import { startTestServer } from '../../support/testServer';

let server, operator;

beforeAll(async () => {
  server = await startTestServer();
  operator = await createSignedInStaff(server, 'operator');
});
afterAll(() => server.stop());

async function getLatestAuditSummary() {
  return (await operator.get('/operator/audit')).body.events[0].summary;
}

describe('airports', () => {
  async function addAirport(code, overrides = {}) {
    const details = (await operator.get(`/operator/airport-directory/${code}`))
      .body;
    return operator.post('/operator/airports', {
      code,
      ...details,
      terminals: ['Terminal 1'],
      ...overrides,
    });
  }

  test('an IATA code is filled in from the public data', async () => {
    const { body } = await operator.get('/operator/airport-directory/phx');

    expect(body).toEqual({
      name: 'Phoenix Sky Harbor International Airport',
      city: 'Phoenix',
      lat: expect.closeTo(33.43, 1),
      lng: expect.closeTo(-112, 1),
      timezone: 'America/Phoenix',
    });
  });

  test('an unknown code says to enter the details', async () => {
    const response = await operator.get('/operator/airport-directory/XQX');

    expect(response.status).toBe(404);
    expect(response.body.message).toContain('enter the details yourself');
  });

  test('travelers see a new airport at once', async () => {
    const { body: airport } = await addAirport('sfo');

    expect((await server.guest.get('/airports')).body).toContainEqual({
      ...airport,
      code: 'SFO',
    });
  });

  test('a code cannot be added twice', async () => {
    await addAirport('BOS');

    expect(await addAirport('BOS')).toMatchObject({
      status: 409,
      body: { code: 'airport_exists' },
    });
  });

  test.each([
    [{ timezone: 'Mountain' }, 'Choose a time zone'],
    [{ lat: 91 }, 'The latitude'],
    [{ terminals: [] }, 'at least one terminal'],
    [{ terminals: ['Main', ' main '] }, 'a different name'],
  ])('%j is refused', async (overrides, expectedMessage) => {
    const response = await addAirport('DEN', overrides);

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(expectedMessage) },
    });
  });

  test('a terminal with a restaurant in it cannot be removed', async () => {
    const { airportId } = await insertRestaurant(server);

    const response = await operator.patch(`/operator/airports/${airportId}`, {
      terminals: ['Terminal 5'],
    });

    expect(response.status).toBe(409);
    expect(response.body.message).toContain('is in Terminal 4');
  });

  test('a change is recorded with its old and new value', async () => {
    const airport = await insertAirport(server, { code: 'LGA' });

    await operator.patch(`/operator/airports/${airport.id}`, {
      city: airport.city,
      indoorMapAvailable: true,
    });

    expect(await getLatestAuditSummary()).toBe('LGA: indoor map off to on');
  });
});

describe('restaurants', () => {
  async function addRestaurant(overrides = {}) {
    return operator.post('/operator/restaurants', {
      airportId: (await insertAirport(server)).id,
      name: 'Gate Bakery',
      cuisine: 'Bakery',
      terminal: 'Terminal 5',
      pickupPoint: 'Counter',
      pickupZone: 'before_security',
      taxRate: 0.08875,
      ...overrides,
    });
  }

  test('a new restaurant is listed with its exact tax rate and no pin', async () => {
    const { body: restaurant } = await addRestaurant();

    const { body: listed } = await server.guest.get(
      `/restaurants?airportId=${restaurant.airportId}`,
    );
    expect(listed).toContainEqual({
      ...restaurant,
      taxRate: 0.08875,
      pinPlaced: false,
    });
  });

  test('an unknown terminal is refused with the valid ones', async () => {
    const response = await addRestaurant({ terminal: 'Terminal 9' });

    expect(response.status).toBe(422);
    expect(response.body.message).toContain('Terminal 4, Terminal 5');
  });
});

describe('coupons', () => {
  function buildCoupon(overrides = {}) {
    return {
      code: randomUUID().slice(0, 8).toUpperCase(),
      description: 'Lunch offer',
      kind: 'percent',
      value: 25,
      minSubtotalCents: 1000,
      firstOrderOnly: true,
      restaurantIds: null,
      expiresAt: '2027-06-01T00:00:00.000Z',
      active: true,
      ...overrides,
    };
  }

  test('a new coupon discounts a cart at its restaurant', async () => {
    const restaurant = await insertRestaurant(server);
    const coupon = buildCoupon({ restaurantIds: [restaurant.id] });

    await operator.post('/operator/coupons', coupon);

    const cart = {
      code: coupon.code,
      restaurantId: restaurant.id,
      subtotalCents: 1999,
    };
    expect((await server.guest.post('/coupons/validate', cart)).body).toEqual({
      discountCents: 499,
      coupon,
    });
  });

  test('adding a code again does not overwrite the coupon', async () => {
    const coupon = buildCoupon();
    await operator.post('/operator/coupons', coupon);

    const response = await operator.post('/operator/coupons', {
      ...coupon,
      code: coupon.code.toLowerCase(),
      value: 90,
    });

    expect(response.status).toBe(409);
    expect(
      (await operator.get(`/operator/coupons?query=${coupon.code}`)).body
        .coupons,
    ).toMatchObject([coupon]);
  });

  test('an edit is recorded with what changed', async () => {
    const coupon = buildCoupon();
    await operator.post('/operator/coupons', coupon);

    await operator.put(`/operator/coupons/${coupon.code}`, {
      ...coupon,
      kind: 'fixed',
      active: false,
    });

    expect(await getLatestAuditSummary()).toBe(
      `Coupon ${coupon.code}: discount 25% off to $0.25 off; active on to off`,
    );
  });

  test.each([
    [{ value: 101 }, 400],
    [{ value: 0 }, 400],
    [{ code: 'TWO WORDS' }, 400],
    [{ restaurantIds: [] }, 400],
    [{ restaurantIds: ['00000000-0000-4000-8000-000000000000'] }, 404],
  ])('%j is refused and not stored', async (overrides, expectedStatus) => {
    const response = await operator.post(
      '/operator/coupons',
      buildCoupon({ description: 'Refused', ...overrides }),
    );

    expect(response.status).toBe(expectedStatus);
    expect(
      (await operator.get('/operator/coupons?query=refused')).body.coupons,
    ).toEqual([]);
  });
});
