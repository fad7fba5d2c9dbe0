import { itemFieldsSchema } from '../../../core/api/menuEditor';
import { restaurantFieldsSchema } from '../../../core/api/restaurantSettings';
import { getOpenState } from '../../../core/hours';
import {
  getSampleMenu,
  sampleAirports,
  sampleMenus,
} from '../../../dev/sampleData';
import { seedDatabase } from '../../../dev/sampleData/seedDatabase';
import { startTestServer } from '../../support/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
  await seedDatabase(server.db);
}, 180_000);
afterAll(() => server.stop());

test('the API serves every sample menu as the sample data states it', async () => {
  for (const menu of sampleMenus) {
    const { body } = await server.guest.get(
      `/restaurants/${menu.restaurant.id}/menu`,
    );
    expect(body).toEqual(menu);
  }
});

test('sample pictures are served like uploads', async () => {
  const { restaurant, items } = getSampleMenu('Runway Burger');
  for (const { imageUrl } of [restaurant, ...items]) {
    const { headers } = await server.guest.get(`${imageUrl}?width=960`);
    expect(headers.get('content-type')).toBe('image/webp');
  }
});

test('seeding again adds nothing', async () => {
  await seedDatabase(server.db);
  const rows = await server.db.selectFrom('restaurants').select('id').execute();
  expect(rows).toHaveLength(sampleMenus.length);
});

test("every sample record passes the editor's rules", () => {
  const results = sampleMenus.flatMap(({ restaurant, items }) => [
    restaurantFieldsSchema.safeParse(restaurant),
    ...items.map(item => itemFieldsSchema.safeParse(item)),
  ]);
  expect(results.filter(result => !result.success)).toEqual([]);
});

test.each(sampleAirports)(
  '$code has a restaurant that never closes',
  ({ id }) => {
    const openStates = sampleMenus
      .filter(({ restaurant }) => restaurant.airportId === id)
      .map(({ restaurant }) => getOpenState(restaurant, server.clock.now()));
    expect(openStates).toContainEqual({ isOpen: true, closesAt: null });
  },
);
