import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { idParamsSchema, idSchema } from '../../core/api/common';
import { staffInvitationSchema, staffMemberSchema } from '../../core/api/staff';
import { requireUser } from '../auth/accessControl';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import {
  inviteStaffMember,
  listStaffMembers,
  removeStaffMember,
  type StaffActor,
} from './staffMembers';

function getActor(request: FastifyRequest): StaffActor {
  return { userId: requireUser(request).id, role: request.staffRole };
}

export function registerMemberRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const { db } = context;

  app.get(
    '/partner/restaurants/:id/staff',
    {
      config: { access: 'manager' },
      schema: {
        summary: "List a restaurant's staff",
        params: idParamsSchema,
        response: { 200: z.array(staffMemberSchema) },
      },
    },
    request => listStaffMembers(db, request.params.id),
  );

  app.post(
    '/partner/restaurants/:id/staff',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Invite crew, or as an operator a manager, by e-mail',
        params: idParamsSchema,
        body: staffInvitationSchema.extend({
          role: z.enum(['manager', 'crew'], 'Choose manager or crew.'),
        }),
        response: { 200: staffMemberSchema },
      },
    },
    request =>
      inviteStaffMember(
        context,
        getActor(request),
        request.params.id,
        request.body,
      ),
  );

  app.delete(
    '/partner/restaurants/:id/staff/:memberId',
    {
      config: { access: 'manager' },
      schema: {
        summary: 'Remove crew, or as an operator a manager',
        params: idParamsSchema.extend({ memberId: idSchema }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const { id, memberId } = request.params;
      await removeStaffMember(db, getActor(request), id, memberId);
      return reply.status(204).send();
    },
  );

  app.get(
    '/operator/staff',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'List the operators',
        response: { 200: z.array(staffMemberSchema) },
      },
    },
    () => listStaffMembers(db, null),
  );

  app.post(
    '/operator/staff',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Invite an operator by e-mail',
        body: staffInvitationSchema.extend({
          role: z.literal(
            'operator',
            'Invite managers and crew at their restaurant.',
          ),
        }),
        response: { 200: staffMemberSchema },
      },
    },
    request =>
      inviteStaffMember(context, getActor(request), null, request.body),
  );

  app.delete(
    '/operator/staff/:id',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Remove an operator, unless it is the last one',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await removeStaffMember(db, getActor(request), null, request.params.id);
      return reply.status(204).send();
    },
  );
}
