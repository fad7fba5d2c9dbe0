import type { Airport } from '../../core/api/airports';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';

function selectAirports(db: Database) {
  return db
    .selectFrom('airports')
    .select([
      'id',
      'code',
      'name',
      'city',
      'lat',
      'lng',
      'timezone',
      'indoorMapAvailable',
      'terminals',
      'planVersion',
    ]);
}

export function listAirports(db: Database): Promise<Airport[]> {
  return selectAirports(db).orderBy('city').orderBy('code').execute();
}

export function getAirport(db: Database, airportId: string): Promise<Airport> {
  return selectAirports(db)
    .where('id', '=', airportId)
    .executeTakeFirstOrThrow(() => createNotFoundError('airport'));
}
