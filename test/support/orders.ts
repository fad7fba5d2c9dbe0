import { randomUUID } from 'node:crypto';
import { calculateTotals } from '../../core/pricing';
import {
  createSignedInStaff,
  createSignedInUser,
  insertMenuItem,
  insertRestaurant,
} from './fixtures';

const FIXTURE_TAX_RATE = 0.08875;
/** The fixture's burger with insertCoupon's 10% off, tax included. */
export const DISCOUNTED_TOTAL_CENTS = 1176;

/** A new restaurant with a $12.00 burger, its staff and a traveler. */
export async function createOrderFixture(server, restaurantOverrides = {}) {
  const restaurant = await insertRestaurant(server, restaurantOverrides);
  return {
    restaurant,
    item: await insertMenuItem(server, restaurant.id),
    traveler: await createSignedInUser(server),
    crew: await createSignedInStaff(server, 'crew', restaurant.id),
    manager: await createSignedInStaff(server, 'manager', restaurant.id),
  };
}

/** One ASAP unit of `item`, paid with `test-approve`, at the tax rate of insertRestaurant. */
export function buildOrderRequest(item, overrides = {}) {
  const pricedLines = [{ unitCents: item.priceCents, quantity: 1 }];
  return {
    restaurantId: item.restaurantId,
    lines: [{ itemId: item.id, optionIds: [], quantity: 1 }],
    pickupType: 'asap',
    expectedTotalCents: calculateTotals(pricedLines, FIXTURE_TAX_RATE, null)
      .totalCents,
    payment: { type: 'card', token: 'test-approve' },
    ...overrides,
  };
}

/** Sends `POST /orders` as `traveler` and returns the response, whatever its status. */
export function submitOrder(
  traveler,
  item,
  overrides = {},
  idempotencyKey: string = randomUUID(),
) {
  return traveler.post('/orders', buildOrderRequest(item, overrides), {
    'idempotency-key': idempotencyKey,
  });
}

function unwrapResponse({ status, body }) {
  if (status !== 200) {
    throw new Error(`Expected 200, received ${status} ${JSON.stringify(body)}`);
  }
  return body;
}

/** Returns the placed Order. */
export async function placeOrder(traveler, item, overrides = {}) {
  return unwrapResponse(await submitOrder(traveler, item, overrides));
}

export function submitOrderStatus(staff, order, status, reason?) {
  return staff.post(`/partner/orders/${order.id}/status`, { status, reason });
}

/** Returns the changed Order. */
export async function setOrderStatus(staff, order, status, reason?) {
  return unwrapResponse(await submitOrderStatus(staff, order, status, reason));
}

export function submitCancellation(traveler, order) {
  return traveler.post(`/orders/${order.id}/cancel`);
}

export function buildScheduledPickup(pickupAt) {
  return { pickupType: 'scheduled', pickupAt };
}
