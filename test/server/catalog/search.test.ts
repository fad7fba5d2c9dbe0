import {
  insertAirport,
  insertMenuItem,
  insertRestaurant,
} from '../../support/fixtures';
import { startTestServer } from '../../support/testServer';

let server;
let taqueria;
let diner;

beforeAll(async () => {
  server = await startTestServer();
  taqueria = await insertRestaurant(server, {
    name: 'Taquería Vuelo',
    cuisine: 'Mexican',
  });
  diner = await insertRestaurant(server, {
    name: 'Pilot’s Diner',
    cuisine: 'American',
  });
  const otherAirport = await insertAirport(server, { code: 'LAX' });
  const otherRestaurant = await insertRestaurant(server, {
    airportId: otherAirport.id,
  });
  const dishes = [
    [taqueria, { name: 'Jalapeño Taco', dietaryTags: ['vegan', 'halal'] }],
    [taqueria, { name: 'Burrito', description: 'With rice and chicken' }],
    [taqueria, { name: 'Rice Bowl', dietaryTags: ['vegetarian'] }],
    [diner, { name: 'Chicken Sandwich', dietaryTags: ['halal'] }],
    [diner, { name: 'Mac & Cheese' }],
    [diner, { name: 'Ice Cream' }],
    [otherRestaurant, { name: 'Sushi' }],
  ];
  for (const [restaurant, dish] of dishes) {
    await insertMenuItem(server, restaurant.id, dish);
  }
});
afterAll(() => server.stop());

function searchAirport(query, dietary = '') {
  const parameters = new URLSearchParams({
    airportId: diner.airportId,
    query,
    dietary,
  });
  return server.guest.get(`/search?${parameters}`);
}

async function listDishNames(query, dietary = '') {
  return (await searchAirport(query, dietary)).body.dishes.map(
    dish => dish.name,
  );
}

test.each([
  ['another case', 'SANDWICH', 'Chicken Sandwich'],
  ['a missing accent', 'jalapeno', 'Jalapeño Taco'],
  ['an upper-case accent', 'JALAPEÑO', 'Jalapeño Taco'],
  ['a prefix', 'bur', 'Burrito'],
  ['a plural', 'sandwiches', 'Chicken Sandwich'],
  ['a missing letter', 'burito', 'Burrito'],
  ['swapped letters', 'tcao', 'Jalapeño Taco'],
  ['two typos', 'chiken sandwhich', 'Chicken Sandwich'],
  ['a connecting word', 'mac and cheese', 'Mac & Cheese'],
  ["the restaurant's name", 'diner chicken', 'Chicken Sandwich'],
  ['query operators as text', "taco:* & !('\\", 'Jalapeño Taco'],
])('finds a dish by a query with %s', async (_kind, query, name) => {
  expect(await listDishNames(query)).toEqual([name]);
});

test.each(['taqueria', 'mexican', 'mexcan'])(
  'finds a restaurant by %j',
  async query => {
    expect((await searchAirport(query)).body.restaurantIds).toEqual([
      taqueria.id,
    ]);
  },
);

test.each(["pilot's", 'pilots'])('ignores apostrophes in %j', async query => {
  expect((await searchAirport(query)).body.restaurantIds).toEqual([diner.id]);
});

test('ranks a name above a description, with no near misses', async () => {
  expect(await listDishNames('rice')).toEqual(['Rice Bowl', 'Burrito']);
});

test.each(['sushi', '', '?!', 'zzzzzz'])(
  'finds nothing at this airport for %j',
  async query => {
    expect((await searchAirport(query)).body).toEqual({
      restaurantIds: [],
      dishes: [],
    });
  },
);

test('a dietary filter requires every tag', async () => {
  expect((await searchAirport('', 'vegan,halal')).body).toMatchObject({
    restaurantIds: [taqueria.id],
    dishes: [{ name: 'Jalapeño Taco' }],
  });
});

test('a dietary filter narrows a query', async () => {
  expect(await listDishNames('chicken', 'halal')).toEqual(['Chicken Sandwich']);
});

test('a vegan dish counts as vegetarian', async () => {
  expect(await listDishNames('taco', 'vegetarian')).toEqual(['Jalapeño Taco']);
});

test('a typo finds a dish that was added after an earlier search', async () => {
  await searchAirport('wafle');
  await insertMenuItem(server, diner.id, { name: 'Waffle' });
  server.context.catalog.expireVersions();
  expect(await listDishNames('wafle')).toEqual(['Waffle']);
});

test.each([
  ['a long query', 'a'.repeat(81), ''],
  ['a NUL character', 'a\0', ''],
  ['an unknown tag', '', 'paleo'],
])('refuses %s', async (_kind, query, dietary) => {
  expect((await searchAirport(query, dietary)).status).toBe(400);
});
