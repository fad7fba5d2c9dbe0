import type { Airport } from '../../core/api/airports';
import type { AirportChanges, NewAirport } from '../../core/api/operator';
import { type AuditedFields, describeChanges } from '../audit/describeChanges';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { getAirport } from '../catalog/airports';
import { type Database, isUniqueViolation } from '../database/database';
import { HttpError } from '../http/httpError';

const AUDITED_FIELDS: AuditedFields<Airport> = {
  code: { label: 'code' },
  name: { label: 'name' },
  city: { label: 'city' },
  lat: { label: 'latitude' },
  lng: { label: 'longitude' },
  timezone: { label: 'time zone' },
  terminals: { label: 'terminals' },
  indoorMapAvailable: { label: 'indoor map' },
};

function rethrowCodeConflict(error: unknown): never {
  throw isUniqueViolation(error, 'airports_code_key')
    ? new HttpError(
        409,
        'airport_exists',
        'An airport with that code has already been added.',
      )
    : error;
}

/** Holds the airport's terminals unchanged until `transaction` ends. */
export async function lockAirport(
  transaction: Database,
  airportId: string,
): Promise<Airport> {
  await transaction
    .selectFrom('airports')
    .select('id')
    .where('id', '=', airportId)
    .forNoKeyUpdate()
    .execute();
  return getAirport(transaction, airportId);
}

async function assertRestaurantsKeepTerminals(
  db: Database,
  airportId: string,
  terminals: string[],
): Promise<void> {
  const restaurant = await db
    .selectFrom('restaurants')
    .select(['name', 'terminal'])
    .where('airportId', '=', airportId)
    .where('terminal', 'not in', terminals)
    .limit(1)
    .executeTakeFirst();
  if (restaurant) {
    throw new HttpError(
      409,
      'terminal_in_use',
      `${restaurant.name} is in ${restaurant.terminal}. Move it to another terminal before you remove or rename that one.`,
    );
  }
}

export function createAirport(
  db: Database,
  actorUserId: string,
  newAirport: NewAirport,
): Promise<Airport> {
  return db.transaction().execute(async transaction => {
    const { id } = await transaction
      .insertInto('airports')
      .values(newAirport)
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(rethrowCodeConflict);
    await recordAuditEvent(transaction, {
      actorUserId,
      restaurantId: null,
      action: 'airport.create',
      summary: `Added airport ${newAirport.code}, ${newAirport.name}`,
    });
    return getAirport(transaction, id);
  });
}

export function updateAirport(
  db: Database,
  actorUserId: string,
  airportId: string,
  changes: AirportChanges,
): Promise<Airport> {
  return db.transaction().execute(async transaction => {
    const airport = await lockAirport(transaction, airportId);
    const updatedAirport = { ...airport, ...changes };
    const description = describeChanges(
      airport,
      updatedAirport,
      AUDITED_FIELDS,
    );
    if (!description) {
      return airport;
    }
    if (changes.terminals) {
      await assertRestaurantsKeepTerminals(
        transaction,
        airportId,
        changes.terminals,
      );
    }
    await transaction
      .updateTable('airports')
      .set(changes)
      .where('id', '=', airportId)
      .execute()
      .catch(rethrowCodeConflict);
    await recordAuditEvent(transaction, {
      actorUserId,
      restaurantId: null,
      action: 'airport.update',
      summary: `${airport.code}: ${description}`,
    });
    return updatedAirport;
  });
}
