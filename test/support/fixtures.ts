import { randomUUID } from 'node:crypto';
import { findOrCreateUser } from '../../server/account/users';
import { createSession } from '../../server/auth/sessions';
import { createApiClient } from './apiClient';

export function buildDailyHours(open, close) {
  return [0, 1, 2, 3, 4, 5, 6].map(day => ({ day, open, close }));
}

function insertRow(server, table, values) {
  return server.db
    .insertInto(table)
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the existing airport when its code is taken. */
export async function insertAirport(server, overrides = {}) {
  const values = {
    code: 'JFK',
    name: 'John F. Kennedy International Airport',
    city: 'New York',
    lat: 40.6413,
    lng: -73.7781,
    timezone: 'America/New_York',
    terminals: ['Terminal 4', 'Terminal 5'],
    ...overrides,
  };
  await server.db
    .insertInto('airports')
    .values(values)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return server.db
    .selectFrom('airports')
    .selectAll()
    .where('code', '=', values.code)
    .executeTakeFirstOrThrow();
}

/** Open all day at JFK, with 15 minutes of prep and 8.875% tax. */
export async function insertRestaurant(
  server,
  { hours = buildDailyHours('00:00', '00:00'), ...overrides } = {},
) {
  const airport = await insertAirport(server);
  return insertRow(server, 'restaurants', {
    airportId: airport.id,
    name: 'Test Kitchen',
    cuisine: 'American',
    terminal: 'Terminal 4',
    gateNear: 'B22',
    lat: airport.lat,
    lng: airport.lng,
    pickupPoint: 'Pickup shelf',
    pickupZone: 'after_security',
    taxRateMillionths: 88_750,
    hours: JSON.stringify(hours),
    ...overrides,
  });
}

export function insertMenuItem(
  server,
  restaurantId,
  { modifierGroups = [], ...overrides } = {},
) {
  return insertRow(server, 'menuItems', {
    restaurantId,
    category: 'Mains',
    name: 'Burger',
    priceCents: 1200,
    modifierGroups: JSON.stringify(modifierGroups),
    ...overrides,
  });
}

export function insertCoupon(server, overrides = {}) {
  return insertRow(server, 'coupons', {
    code: randomUUID().slice(0, 8).toUpperCase(),
    description: '10% off',
    kind: 'percent',
    value: 10,
    expiresAt: new Date('2099-01-01'),
    ...overrides,
  });
}

/** Returns an API client that also carries `user` and `token`. */
export async function createSignedInUser(
  server,
  email = `${randomUUID()}@preboard.test`,
) {
  const user = await findOrCreateUser(server.db, email);
  const token = await createSession(server.db, user.id, server.clock.now());
  return { user, token, ...createApiClient(server.url, token) };
}

export async function createSignedInStaff(server, role, restaurantId = null) {
  const client = await createSignedInUser(server);
  await insertRow(server, 'staffMembers', {
    userId: client.user.id,
    role,
    restaurantId,
  });
  return client;
}
