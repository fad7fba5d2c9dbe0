import { randomUUID } from 'node:crypto';
import { listTablesContaining } from '../../support/databaseText';
import {
  createSignedInStaff,
  createSignedInUser,
  insertMenuItem,
  insertRestaurant,
} from '../../support/fixtures';
import { placeOrder, setOrderStatus } from '../../support/orders';
import { addPasskey } from '../../support/softwareAuthenticator';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

let server;
let restaurant;
let item;
let traveler;

beforeAll(async () => {
  server = await startTestServer();
  restaurant = await insertRestaurant(server);
  item = await insertMenuItem(server, restaurant.id);
});
beforeEach(async () => {
  traveler = await createSignedInUser(server);
});
afterAll(() => server.stop());

describe('profile', () => {
  test('changes are saved', async () => {
    const changes = {
      name: 'Zoë',
      phone: '+1 (718) 555-0100',
      defaultAirportId: restaurant.airportId,
      pushEnabled: false,
    };

    await traveler.patch('/account', changes);

    expect((await traveler.get('/account')).body).toMatchObject(changes);
  });

  test('an omitted field keeps its value', async () => {
    await traveler.patch('/account', { phone: '7185550100' });

    const { body } = await traveler.patch('/account', { name: 'Zoë' });

    expect(body.phone).toBe('7185550100');
  });

  test('an empty phone number removes it', async () => {
    await traveler.patch('/account', { phone: '7185550100' });

    const { body } = await traveler.patch('/account', { phone: ' ' });

    expect(body.phone).toBeNull();
  });

  test('read-only fields are ignored', async () => {
    const { body } = await traveler.patch('/account', {
      email: 'operator@preboard.test',
      firstOrderUsed: true,
    });

    expect(body).toEqual(traveler.user);
  });

  test('an unknown default airport is refused', async () => {
    const { status } = await traveler.patch('/account', {
      defaultAirportId: randomUUID(),
    });

    expect(status).toBe(404);
  });
});

describe('favorites', () => {
  const listFavorites = async client =>
    (await client.get('/account/favorites')).body;

  beforeEach(() => traveler.put(`/account/favorites/${restaurant.id}`));

  test('adding a restaurant twice lists it once', async () => {
    await traveler.put(`/account/favorites/${restaurant.id}`);

    expect(await listFavorites(traveler)).toMatchObject([
      { id: restaurant.id, name: restaurant.name },
    ]);
  });

  test('a removed restaurant is not listed', async () => {
    await traveler.delete(`/account/favorites/${restaurant.id}`);

    expect(await listFavorites(traveler)).toEqual([]);
  });

  test("another user's favorites are not listed", async () => {
    expect(await listFavorites(await createSignedInUser(server))).toEqual([]);
  });

  test('an unknown restaurant is refused', async () => {
    const { status } = await traveler.put(`/account/favorites/${randomUUID()}`);

    expect(status).toBe(404);
  });
});

test('signing out removes the registered device', async () => {
  const deviceId = randomUUID();
  await traveler.put('/account/device', { deviceId, platform: 'ios' });
  expect(await listTablesContaining(server.db, deviceId)).toEqual(['devices']);

  await traveler.post('/auth/sign-out');

  expect(await listTablesContaining(server.db, deviceId)).toEqual([]);
});

describe('deletion', () => {
  const getLedgerState = order =>
    server.paymentProcessor
      .listLedger()
      .find(entry => entry.orderId === order.id).state;

  test('no table keeps anything that identifies the user', async () => {
    await traveler.patch('/account', {
      name: 'Private name',
      phone: '+1 718 555 0199',
    });
    await traveler.put('/account/device', {
      deviceId: randomUUID(),
      platform: 'ios',
    });
    await traveler.put(`/account/favorites/${restaurant.id}`);
    await traveler.post('/auth/email-code', { email: traveler.user.email });
    await addPasskey(traveler);
    await placeOrder(traveler, item, {
      note: 'Private order note',
      lines: [
        {
          itemId: item.id,
          optionIds: [],
          quantity: 1,
          note: 'Private item note',
        },
      ],
      payment: { type: 'card', token: 'test-approve-save' },
    });

    expect((await traveler.delete('/account')).status).toBe(204);

    const { id, email } = traveler.user;
    for (const text of [email, 'Private', '555 0199']) {
      expect(await listTablesContaining(server.db, text)).toEqual([]);
    }
    // The current minute's request counter is keyed by the id, which no longer links to anything.
    const tablesWithId = await listTablesContaining(server.db, id);
    expect(tablesWithId.filter(name => name !== 'rate_limit_counters')).toEqual(
      [],
    );
  });

  test('the session stops working', async () => {
    await traveler.delete('/account');

    expect((await traveler.get('/account')).status).toBe(401);
  });

  test("a placed order's hold is released", async () => {
    const order = await placeOrder(traveler, item);

    await traveler.delete('/account');

    await waitUntil(() => getLedgerState(order) !== 'authorized');
    expect(getLedgerState(order)).toBe('voided');
  });

  test('an accepted order can still be refunded', async () => {
    const manager = await createSignedInStaff(server, 'manager', restaurant.id);
    const order = await placeOrder(traveler, item);
    await setOrderStatus(manager, order, 'accepted');
    await traveler.delete('/account');

    await setOrderStatus(manager, order, 'cancelled', 'The grill is down.');

    await waitUntil(() => getLedgerState(order) !== 'captured');
    expect(getLedgerState(order)).toBe('refunded');
  });

  test('the only operator is refused', async () => {
    const operator = await createSignedInStaff(server, 'operator');

    expect((await operator.delete('/account')).body.code).toBe('last_operator');
  });
});
