import type { Airport } from '../../core/api/airports';
import type { Database } from '../database/database';
import { createNotFoundError, HttpError } from '../http/httpError';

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

export function assertTerminalExists(
  { code, terminals }: Pick<Airport, 'code' | 'terminals'>,
  terminal: string,
): void {
  if (!terminals.includes(terminal)) {
    throw new HttpError(
      422,
      'unknown_terminal',
      `Choose one of the terminals of ${code}: ${terminals.join(', ')}.`,
    );
  }
}
