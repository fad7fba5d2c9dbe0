import type { Airport } from '../../core/api/airports';
import type { UploadedPlan } from '../../core/api/plans';
import { parseAirportPlan } from '../../core/plans/parsePlan';
import { formatCount } from '../../core/text';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { createNotFoundError, HttpError } from '../http/httpError';
import { RENDER_OVERLAYS_JOB } from './planOverlays';

export function getUploadedPlan(
  db: Database,
  airportId: string,
): Promise<UploadedPlan> {
  return db
    .selectFrom('airportPlans')
    .select(['version', 'plan'])
    .where('airportId', '=', airportId)
    .executeTakeFirstOrThrow(() => createNotFoundError('plan'));
}

/** Updates the airport first, so that its row lock orders concurrent changes. Returns whether there was a plan. */
async function clearPlan(
  transaction: Database,
  airportId: string,
): Promise<boolean> {
  await transaction
    .updateTable('airports')
    .set({ planVersion: null })
    .where('id', '=', airportId)
    .execute();
  const { numDeletedRows } = await transaction
    .deleteFrom('airportPlans')
    .where('airportId', '=', airportId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Replaces the airport's plan with the GeoJSON in `source`, turns its map on and returns the new version. */
export async function publishPlan(
  { db, jobs }: ServerContext,
  actorUserId: string,
  airport: Airport,
  source: string,
): Promise<number> {
  const result = parseAirportPlan(source, airport);
  if (!result.ok) {
    throw new HttpError(422, 'invalid_plan', result.problems.join(' '));
  }
  const { plan } = result;

  return db.transaction().execute(async transaction => {
    await clearPlan(transaction, airport.id);
    const { version } = await transaction
      .insertInto('airportPlans')
      .values({ airportId: airport.id, source, plan: JSON.stringify(plan) })
      .returning('version')
      .executeTakeFirstOrThrow();
    await jobs.enqueue(transaction, RENDER_OVERLAYS_JOB, { version });
    await transaction
      .updateTable('airports')
      .set({ planVersion: version, indoorMapAvailable: true })
      .where('id', '=', airport.id)
      .execute();
    await recordAuditEvent(transaction, {
      actorUserId,
      restaurantId: null,
      action: 'plan.publish',
      summary: `${airport.code}: published a plan with ${formatCount(
        plan.gates.length,
        'gate',
      )}`,
    });
    return version;
  });
}

export async function removePlan(
  db: Database,
  actorUserId: string,
  airport: Airport,
): Promise<void> {
  await db.transaction().execute(async transaction => {
    if (await clearPlan(transaction, airport.id)) {
      await recordAuditEvent(transaction, {
        actorUserId,
        restaurantId: null,
        action: 'plan.remove',
        summary: `${airport.code}: removed the uploaded plan`,
      });
    }
  });
}
