import { randomUUID } from 'node:crypto';
import { createCatalog } from '../../../server/catalog/catalog';
import { createVersionedCache } from '../../../server/catalog/versionedCache';
import { airportSchema } from '../../../core/api/airports';
import { menuSchema } from '../../../core/api/menus';
import { insertAirport, insertRestaurant } from '../../support/fixtures';
import { createManagedRestaurant } from '../../support/menuFixtures';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import {
  restaurant,
  server,
  setUpMenuTests,
} from '../menuEditor/menuTestContext';

setUpMenuTests();

afterEach(() => jest.restoreAllMocks());

function updateRow(table, id, values) {
  return server.db
    .updateTable(table)
    .set(values)
    .where('id', '=', id)
    .execute();
}

/** Stops the clock that ages the cache. Returns a function that advances it. */
function freezeMonotonicClock() {
  const startTime = performance.now();
  const spy = jest.spyOn(performance, 'now').mockReturnValue(startTime);
  return elapsedMs => spy.mockReturnValue(startTime + elapsedMs);
}

function createCatalogWithoutNotifications() {
  return createCatalog(server.db, { ...server.context.events, subscribe() {} });
}

describe('responses', () => {
  test('airports have exactly the declared fields', async () => {
    await restaurant.getMenu();
    const { body } = await server.guest.get('/airports');
    expect(airportSchema.strict().parse(body[0]).code).toBe('JFK');
  });

  test('a menu has exactly the declared fields', async () => {
    await restaurant.addItem();
    const menu = await restaurant.getMenu();
    expect(menuSchema.parse(menu)).toEqual(menu);
    expect(menu).toMatchObject({
      restaurant: { taxRate: 0.08875, airportCode: 'JFK' },
      items: [{ name: 'Tea' }],
    });
  });

  test("a restaurant list holds only that airport's restaurants, by name", async () => {
    const { id: airportId } = await insertAirport(server, { code: 'LGA' });
    await insertRestaurant(server, { airportId, name: 'Wraps' });
    await insertRestaurant(server, { airportId, name: 'Bagels' });
    const { body } = await server.guest.get(
      `/restaurants?airportId=${airportId}`,
    );
    expect(body.map(({ name }) => name)).toEqual(['Bagels', 'Wraps']);
  });

  test.each([
    [`/restaurants/${randomUUID()}/menu`, 404],
    [`/restaurants?airportId=${randomUUID()}`, 404],
    ['/restaurants/nonsense/menu', 400],
    ['/restaurants', 400],
  ])('invalid request %# is refused', async (path, status) => {
    expect((await server.guest.get(path)).status).toBe(status);
  });

  test.each([
    ['gzip, deflate, br', 'gzip'],
    ['gzip;q=0.5', 'gzip'],
    ['gzip;q=0', null],
    ['identity', null],
  ])('Accept-Encoding %j gets the encoding %j', async (accepted, encoding) => {
    const response = await server.guest.get(
      `/restaurants/${restaurant.id}/menu`,
      { 'accept-encoding': accepted },
    );
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.body.restaurant.id).toBe(restaurant.id);
  });
});

describe('revalidation', () => {
  async function createRevalidator() {
    const path = `/restaurants/${restaurant.id}/menu`;
    const etag = (await server.guest.get(path)).headers.get('etag');
    return () => server.guest.get(path, { 'if-none-match': etag });
  }

  test('an unchanged menu is a 304', async () => {
    const revalidateMenu = await createRevalidator();
    expect((await revalidateMenu()).status).toBe(304);
  });

  test('a changed menu is sent again', async () => {
    const revalidateMenu = await createRevalidator();
    await restaurant.addItem();
    expect((await revalidateMenu()).body.items).toHaveLength(1);
  });
});

describe('freshness', () => {
  test('a notification invalidates the cache', async () => {
    const item = await restaurant.addItem();
    freezeMonotonicClock();
    await restaurant.getMenu();
    await updateRow('menuItems', item.id, { soldOut: true });
    await expect(
      waitUntil(async () => (await restaurant.getMenu()).items[0].soldOut),
    ).resolves.toBe(true);
  });

  test('a change shows within one second when its notification is lost', async () => {
    const catalog = createCatalogWithoutNotifications();
    const advanceClock = freezeMonotonicClock();
    await catalog.getCachedRestaurant(restaurant.id);
    await updateRow('restaurants', restaurant.id, { prepMinutes: 40 });
    expect((await catalog.getCachedRestaurant(restaurant.id)).prepMinutes).toBe(
      15,
    );
    advanceClock(999);
    expect((await catalog.getCachedRestaurant(restaurant.id)).prepMinutes).toBe(
      40,
    );
  });

  test('a staff write shows at once on a server that gets no notifications', async () => {
    const writer = await startTestServer({
      settings: { databaseUrl: server.databaseUrl },
    });
    try {
      await writer.context.events.stop();
      const managed = await createManagedRestaurant(writer);
      freezeMonotonicClock();
      await managed.getMenu();
      await managed.addItem();
      expect(await managed.listItemPaths()).toEqual(['Menu/Tea']);
    } finally {
      await writer.stop();
    }
  });

  test('a restaurant created on another server is found at once', async () => {
    const catalog = createCatalogWithoutNotifications();
    freezeMonotonicClock();
    await catalog.getCachedRestaurant(restaurant.id);
    const { id } = await insertRestaurant(server);
    expect((await catalog.getCachedRestaurant(id)).id).toBe(id);
  });

  test('pricing never uses a stale price or tax rate', async () => {
    const item = await restaurant.addItem();
    const catalog = createCatalogWithoutNotifications();
    freezeMonotonicClock();
    await catalog.getCurrentItems(restaurant.id, [item.id]);
    await updateRow('menuItems', item.id, { priceCents: 700 });
    await updateRow('restaurants', restaurant.id, { taxRateMillionths: 0 });
    const current = await catalog.getCurrentItems(restaurant.id, [item.id]);
    expect(current.itemsById.get(item.id).priceCents).toBe(700);
    expect(current.restaurant.taxRate).toBe(0);
  });

  test("renaming an airport changes its restaurants' menus", async () => {
    await restaurant.getMenu();
    await updateRow('airports', restaurant.airportId, { name: 'Idlewild' });
    server.context.catalog.expireVersions();
    expect((await restaurant.getMenu()).restaurant.airportName).toBe(
      'Idlewild',
    );
  });
});

describe('the versioned cache', () => {
  function createCache(entrySize) {
    const loadValue = jest.fn(async id => ({ id }));
    const cache = createVersionedCache(2, () => entrySize);
    return {
      loadValue,
      getValue: (id, version) =>
        cache.getValue(id, version, () => loadValue(id)),
    };
  }

  test('concurrent readers share one load', async () => {
    const cache = createCache(1);
    await Promise.all([cache.getValue('a', '1'), cache.getValue('a', '1')]);
    expect(cache.loadValue).toHaveBeenCalledTimes(1);
  });

  test('the least recently used entry is evicted at the size bound', async () => {
    const cache = createCache(1);
    for (const id of ['a', 'b', 'c', 'b', 'a']) {
      await cache.getValue(id, '1');
    }
    expect(cache.loadValue.mock.calls.flat()).toEqual(['a', 'b', 'c', 'a']);
  });

  test.each([1, 3])(
    'readers get their values of size %i although the cache cannot hold them all',
    async entrySize => {
      const cache = createCache(entrySize);
      const ids = ['a', 'b', 'c', 'd'];
      const values = await Promise.all(ids.map(id => cache.getValue(id, '1')));
      expect(values.map(({ id }) => id)).toEqual(ids);
    },
  );

  test('a failed load is not cached', async () => {
    const cache = createCache(1);
    cache.loadValue.mockRejectedValueOnce(new Error('Connection lost'));
    await expect(cache.getValue('a', '1')).rejects.toThrow('Connection lost');
    expect(await cache.getValue('a', '1')).toEqual({ id: 'a' });
  });
});
