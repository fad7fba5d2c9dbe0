import { sql } from 'kysely';
import type { Database } from '../database/database';

// Bounds staleness when a change notification is lost.
const MAX_SNAPSHOT_AGE_MS = 750;

/** By airport id. A version changes with the airport, its restaurants and their menus. */
type AirportVersions = ReadonlyMap<string, string>;

async function loadAirportVersions(db: Database): Promise<AirportVersions> {
  // A sum, as transactions may commit out of version order and leave the maximum unchanged.
  const { rows } = await sql<{ id: string; version: string }>`
    SELECT id, sum(version) AS version
    FROM (
      SELECT id, version FROM airports
      UNION ALL
      SELECT airport_id, version FROM restaurants
    ) AS versions
    GROUP BY id
    ORDER BY id`.execute(db);
  return new Map(rows.map(row => [row.id, row.version]));
}

/** All readers share one query per MAX_SNAPSHOT_AGE_MS; an idle server runs none. */
export function createAirportVersionTracker(db: Database) {
  let snapshot:
    | { versions: Promise<AirportVersions>; expiresAt: number }
    | undefined;

  return {
    getVersions(): Promise<AirportVersions> {
      const now = performance.now();
      if (!snapshot || now >= snapshot.expiresAt) {
        snapshot = {
          versions: loadAirportVersions(db),
          expiresAt: now + MAX_SNAPSHOT_AGE_MS,
        };
      }
      return snapshot.versions;
    },

    expireSnapshot(): void {
      snapshot = undefined;
    },
  };
}
