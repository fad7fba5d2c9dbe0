import * as z from 'zod';
import { idParamsSchema } from '../../core/api/common';
import {
  PLAN_CONTENT_TYPE,
  planVersionSchema,
  uploadedPlanSchema,
} from '../../core/api/plans';
import { MAX_PLAN_BYTES } from '../../core/plans/planLimits';
import { requireUser } from '../auth/accessControl';
import { getAirport } from '../catalog/airports';
import {
  sendSerializedJson,
  serializeJson,
  type SerializedJson,
} from '../catalog/serializedJson';
import { createVersionedCache } from '../catalog/versionedCache';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { fileBodySchema, registerFileUploadRoutes } from '../http/fileUploads';
import type { HttpApp } from '../http/httpApp';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import {
  getOverlayPng,
  RENDER_OVERLAYS_JOB,
  renderMissingOverlays,
} from './planOverlays';
import { getUploadedPlan, publishPlan, removePlan } from './planStore';

const MAX_CACHED_PLAN_BYTES = 4 * 1024 * 1024;

const integerParamSchema = z.coerce.number().pipe(z.int32());
const overlayParamsSchema = idParamsSchema.extend({
  version: integerParamSchema,
  level: integerParamSchema,
});

function registerPublicRoutes(app: HttpApp, db: Database): void {
  const planBodies = createVersionedCache<SerializedJson>(
    MAX_CACHED_PLAN_BYTES,
    body => body.gzipBytes.length,
  );

  app.get(
    '/airports/:id/plan',
    {
      config: { access: 'public', isLightweight: true, compress: false },
      schema: {
        summary: "Get an airport's uploaded indoor plan",
        params: idParamsSchema,
        response: { 200: uploadedPlanSchema },
      },
    },
    async (request, reply) => {
      const { id, planVersion } = await getAirport(db, request.params.id);
      const body = await planBodies.getValue(
        id,
        String(planVersion),
        async () => serializeJson(await getUploadedPlan(db, id)),
      );
      return sendSerializedJson(request, reply, body);
    },
  );

  app.get(
    '/airports/:id/plan/:version/levels/:level/overlay.png',
    {
      config: { access: 'public', isLightweight: true, compress: false },
      schema: {
        summary: "Get one level's image, which covers the plan's bounds",
        params: overlayParamsSchema,
        produces: ['image/png'],
        response: { 200: fileBodySchema },
      },
    },
    async (request, reply) => {
      const { id, version, level } = request.params;
      const png = await getOverlayPng(db, id, version, level);
      return reply
        .type('image/png')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(png);
    },
  );
}

export async function registerPlansModule(
  app: HttpApp,
  context: ServerContext,
): Promise<void> {
  const { db, jobs } = context;
  jobs.registerHandler(RENDER_OVERLAYS_JOB, ({ version }) =>
    renderMissingOverlays(db, version),
  );
  registerPublicRoutes(app, db);

  await registerFileUploadRoutes(app, scope => {
    scope.put(
      '/operator/airports/:id/plan',
      {
        config: { access: 'operator' },
        bodyLimit: MAX_PLAN_BYTES,
        schema: {
          summary: "Publish a GeoJSON file as an airport's indoor plan",
          params: idParamsSchema,
          consumes: [PLAN_CONTENT_TYPE],
          body: fileBodySchema,
          response: { 200: planVersionSchema },
        },
      },
      async request => {
        const airport = await getAirport(db, request.params.id);
        return {
          version: await publishPlan(
            context,
            requireUser(request).id,
            airport,
            request.body.toString(),
          ),
        };
      },
    );
  });

  app.delete(
    '/operator/airports/:id/plan',
    {
      config: { access: 'operator' },
      schema: {
        summary: "Remove an airport's uploaded indoor plan",
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await removePlan(
        db,
        requireUser(request).id,
        await getAirport(db, request.params.id),
      );
      return reply.status(204).send();
    },
  );
}
