import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { User } from '../../core/api/account';
import { idParamsSchema } from '../../core/api/common';
import type { StaffRole } from '../../core/api/staff';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { createUnauthorizedError, HttpError } from '../http/httpError';
import { findStaffRole, hasRole } from '../staff/staffRoles';

/**
 * Every route declares one as `config.access`.
 * - `optional_user` admits guests, and refuses only an invalid token.
 * - `user` handlers must limit their queries to that user's rows.
 * - `crew` and `manager` need that role or a higher one at the restaurant that
 *   owns `:id` in /partner/restaurants/:id, /partner/orders/:id or /partner/items/:id.
 */
export type AccessRule = 'public' | 'optional_user' | 'user' | StaffRole;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyRequest {
    user: User | null;
    /** Set on `crew`, `manager` and `operator` routes. */
    staffRole: StaffRole | null;
  }
}

/** Empty when the request carries none. */
export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

export function requireUser(request: FastifyRequest): User {
  if (!request.user) {
    throw createUnauthorizedError();
  }
  return request.user;
}

async function findTargetRestaurantId(
  db: Database,
  request: FastifyRequest,
): Promise<string | null> {
  const resource = request.routeOptions.url?.match(
    /^\/partner\/(restaurants|orders|items)\/:id/,
  )?.[1];
  const id = idParamsSchema.safeParse(request.params).data?.id;
  if (!resource || !id) {
    return null;
  }
  if (resource === 'restaurants') {
    return id;
  }
  const row = await db
    .selectFrom(resource === 'orders' ? 'orders' : 'menuItems')
    .select('restaurantId')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.restaurantId ?? null;
}

async function authorizeRequest(
  { db, findSessionUser }: ServerContext,
  request: FastifyRequest,
  access: Exclude<AccessRule, 'public'>,
): Promise<void> {
  const token = getBearerToken(request);
  if (!token && access === 'optional_user') {
    return;
  }
  request.user = token ? await findSessionUser(token) : null;
  const user = requireUser(request);
  if (access === 'optional_user' || access === 'user') {
    return;
  }
  request.staffRole = await findStaffRole(
    db,
    user.id,
    await findTargetRestaurantId(db, request),
  );
  if (!hasRole(request.staffRole, access)) {
    throw new HttpError(
      403,
      'forbidden',
      'Your account is not allowed to do this.',
    );
  }
}

/** Enforces each route's access rule before its body is read. A route without one fails at start-up. */
export function registerAccessControl(
  app: FastifyInstance,
  context: ServerContext,
): void {
  app.decorateRequest('user', null);
  app.decorateRequest('staffRole', null);
  app.addHook('onRoute', route => {
    const access = route.config?.access;
    if (!access) {
      throw new Error(
        `Route ${route.method} ${route.url} declares no config.access`,
      );
    }
    if (access !== 'public') {
      route.onRequest = [
        (request: FastifyRequest) => authorizeRequest(context, request, access),
        route.onRequest ?? [],
      ].flat();
    }
  });
}
