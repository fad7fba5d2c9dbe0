import { sql } from 'kysely';
import type { PickupSlots, Restaurant } from '../../core/api/restaurants';
import { FULFILLMENT_STATUSES } from '../../core/orderStatus';
import {
  getQuarterHourStart,
  listPickupSlots,
  resolveAsapPickup,
  SLOT_MS,
} from '../../core/pickup';
import type { Database } from '../database/database';
import { HttpError } from '../http/httpError';

/** A checkout in progress counts, since it may still be placed. */
function selectOrdersUsingCapacity(
  db: Database,
  restaurantId: string,
  from: number,
) {
  return db
    .selectFrom('orders')
    .where('restaurantId', '=', restaurantId)
    .where('status', 'in', ['pending', ...FULFILLMENT_STATUSES])
    .where('pickupAt', '>=', new Date(from));
}

/**
 * Throws `slot_full` unless the quarter hour of `order.pickupAt` has room. It
 * locks that quarter hour, so `transaction` must go on to write the order.
 */
export async function reserveSlot(
  transaction: Database,
  restaurant: Restaurant,
  order: { id: string; pickupAt: Date },
): Promise<void> {
  if (restaurant.slotOrderLimit === null) {
    return;
  }
  const slotStart = getQuarterHourStart(order.pickupAt.getTime());
  const slotIndex = slotStart / SLOT_MS;
  await sql`SELECT pg_advisory_xact_lock(hashtext(${restaurant.id}), ${slotIndex})`.execute(
    transaction,
  );
  const { orderCount } = await selectOrdersUsingCapacity(
    transaction,
    restaurant.id,
    slotStart,
  )
    .where('pickupAt', '<', new Date(slotStart + SLOT_MS))
    .where('id', '!=', order.id)
    .select(sql<number>`count(*)::int`.as('orderCount'))
    .executeTakeFirstOrThrow();
  if (orderCount >= restaurant.slotOrderLimit) {
    throw new HttpError(
      409,
      'slot_full',
      'That pickup time is fully booked. Choose another.',
    );
  }
}

async function listFullQuarterHours(
  db: Database,
  restaurant: Restaurant,
  now: number,
): Promise<Set<number>> {
  if (restaurant.slotOrderLimit === null) {
    return new Set();
  }
  const rows = await selectOrdersUsingCapacity(
    db,
    restaurant.id,
    getQuarterHourStart(now),
  )
    .select(
      sql<Date>`date_bin(${SLOT_MS} * interval '1 millisecond', pickup_at, 'epoch')`.as(
        'slotStart',
      ),
    )
    .groupBy('slotStart')
    .having(sql`count(*)`, '>=', restaurant.slotOrderLimit)
    .execute();
  return new Set(rows.map(row => row.slotStart.getTime()));
}

export async function listAvailableSlots(
  db: Database,
  restaurant: Restaurant,
  now: number,
): Promise<PickupSlots> {
  const fullQuarterHours = await listFullQuarterHours(db, restaurant, now);
  const hasRoom = (pickupAt: number) =>
    !fullQuarterHours.has(getQuarterHourStart(pickupAt));
  const asapPickup = resolveAsapPickup(restaurant, now);
  return {
    asap: asapPickup.ok && hasRoom(asapPickup.value),
    slots: listPickupSlots(restaurant, now)
      .filter(hasRoom)
      .map(slot => new Date(slot).toISOString()),
  };
}
