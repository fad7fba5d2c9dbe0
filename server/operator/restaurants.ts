import type { NewRestaurant } from '../../core/api/operator';
import type { Restaurant } from '../../core/api/restaurants';
import { convertToMillionths } from '../../core/pricing';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { assertTerminalExists } from '../catalog/airports';
import { getRestaurant } from '../catalog/restaurants';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';
import { lockAirport } from './airports';

export function createRestaurant(
  db: Database,
  actorUserId: string,
  { taxRate, hours = [], ...fields }: NewRestaurant,
): Promise<Restaurant> {
  return db.transaction().execute(async transaction => {
    const airport = await lockAirport(transaction, fields.airportId);
    assertTerminalExists(airport, fields.terminal);
    const { id } = await transaction
      .insertInto('restaurants')
      .values({
        ...fields,
        lat: airport.lat,
        lng: airport.lng,
        hours: JSON.stringify(hours),
        taxRateMillionths: convertToMillionths(taxRate),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordAuditEvent(transaction, {
      actorUserId,
      restaurantId: id,
      action: 'restaurant.create',
      summary: `Added restaurant ${fields.name} in ${airport.code} ${fields.terminal}`,
    });
    return getRestaurant(transaction, id);
  });
}

/** Unlisting also pauses the restaurant, since links and past orders still lead to its menu. */
export function setRestaurantListed(
  db: Database,
  actorUserId: string,
  restaurantId: string,
  listed: boolean,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const { name } = await transaction
      .updateTable('restaurants')
      .set(listed ? { listed } : { listed, acceptingOrders: false })
      .where('id', '=', restaurantId)
      .returning('name')
      .executeTakeFirstOrThrow(() => createNotFoundError('restaurant'));
    await recordAuditEvent(transaction, {
      actorUserId,
      restaurantId,
      action: 'restaurant.update',
      summary: `${name}: ${listed ? 'listed' : 'unlisted'} in the app`,
    });
  });
}
