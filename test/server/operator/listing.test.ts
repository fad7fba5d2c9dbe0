import { createSignedInStaff } from '../../support/fixtures';
import { createOrderFixture, submitOrder } from '../../support/orders';
import { startTestServer } from '../../support/testServer';

let server;
let operator;
let fixture;

function setListed(listed) {
  return operator.patch(`/operator/restaurants/${fixture.restaurant.id}`, {
    listed,
  });
}

async function listRestaurantIds() {
  const { body } = await server.guest.get(
    `/restaurants?airportId=${fixture.restaurant.airportId}`,
  );
  return body.map(restaurant => restaurant.id);
}

beforeAll(async () => {
  server = await startTestServer();
  operator = await createSignedInStaff(server, 'operator');
});

afterAll(() => server.stop());

describe('an unlisted restaurant', () => {
  beforeEach(async () => {
    fixture = await createOrderFixture(server);
    await fixture.traveler.put(`/account/favorites/${fixture.restaurant.id}`);
    await setListed(false);
  });

  test("leaves its airport's list", async () => {
    expect(await listRestaurantIds()).not.toContain(fixture.restaurant.id);
  });

  test.each(['kitchen', 'burger'])(
    'is not found by a search for "%s"',
    async query => {
      const { status, body } = await server.guest.get(
        `/search?airportId=${fixture.restaurant.airportId}&query=${query}`,
      );
      expect(status).toBe(200);
      expect(JSON.stringify(body)).not.toContain(fixture.restaurant.id);
    },
  );

  test('leaves favorites', async () => {
    expect((await fixture.traveler.get('/account/favorites')).body).toEqual([]);
  });

  test('takes no orders', async () => {
    expect((await submitOrder(fixture.traveler, fixture.item)).body.code).toBe(
      'not_taking_orders',
    );
  });

  test('cannot be resumed by its manager', async () => {
    const { body } = await fixture.manager.patch(
      `/partner/restaurants/${fixture.restaurant.id}`,
      { acceptingOrders: true },
    );
    expect(body.code).toBe('restaurant_unlisted');
  });

  test('returns when it is listed again', async () => {
    await setListed(true);
    expect(await listRestaurantIds()).toContain(fixture.restaurant.id);
  });
});
