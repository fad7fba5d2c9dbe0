import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';
import type { JobType } from '../jobs/jobQueue';
import { createSerialQueue } from '../serialQueue';
import { rasterizeLevel } from './rasterizeLevel';

export const RENDER_OVERLAYS_JOB: JobType<{ version: number }> = {
  name: 'render-plan-overlays',
};

// One level of one plan at a time, as each takes tens of megabytes while it is drawn.
const enqueueRender = createSerialQueue();

/** Stores nothing when the plan was replaced, or rendered by another server, in the meantime. */
function insertOverlays(
  db: Database,
  version: number,
  overlays: { level: number; png: Buffer }[],
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const currentPlan = await transaction
      .selectFrom('airportPlans')
      .select('version')
      .where('version', '=', version)
      .forKeyShare()
      .executeTakeFirst();
    if (currentPlan) {
      await transaction
        .insertInto('planOverlays')
        .values(overlays.map(overlay => ({ ...overlay, planVersion: version })))
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  });
}

/** Renders and stores every level of a plan that has no overlays yet. */
export function renderMissingOverlays(
  db: Database,
  version: number,
): Promise<void> {
  return enqueueRender(async () => {
    const row = await db
      .selectFrom('airportPlans')
      .leftJoin('planOverlays', 'planVersion', 'version')
      .select('plan')
      .where('version', '=', version)
      .where('planVersion', 'is', null)
      .executeTakeFirst();
    if (!row) {
      return;
    }
    const overlays = [];
    for (const { level } of row.plan.levels) {
      overlays.push({ level, png: await rasterizeLevel(row.plan, level) });
    }
    await insertOverlays(db, version, overlays);
  });
}

/** A request that arrives before the plan's job has finished waits for the render. */
export async function getOverlayPng(
  db: Database,
  airportId: string,
  version: number,
  level: number,
): Promise<Buffer> {
  const query = db
    .selectFrom('planOverlays')
    .innerJoin('airportPlans', 'version', 'planVersion')
    .select('png')
    .where('airportId', '=', airportId)
    .where('version', '=', version)
    .where('level', '=', level);
  const stored = await query.executeTakeFirst();
  if (stored) {
    return stored.png;
  }
  await renderMissingOverlays(db, version);
  const { png } = await query.executeTakeFirstOrThrow(() =>
    createNotFoundError('floor plan'),
  );
  return png;
}
