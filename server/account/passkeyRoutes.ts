import * as z from 'zod';
import {
  passkeyOptionsSchema,
  passkeyRegistrationSchema,
  passkeySchema,
} from '../../core/api/auth';
import { idParamsSchema } from '../../core/api/common';
import { requireUser } from '../auth/accessControl';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import {
  createPasskeyRegistrationOptions,
  deletePasskey,
  listPasskeys,
  registerPasskey,
} from './passkeys';

export function registerPasskeyRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  app.get(
    '/account/passkeys',
    {
      config: { access: 'user' },
      schema: {
        summary: "List the user's passkeys",
        response: { 200: z.array(passkeySchema) },
      },
    },
    request => listPasskeys(context.db, requireUser(request).id),
  );

  app.post(
    '/account/passkeys/options',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Get a challenge for creating a passkey',
        response: { 200: passkeyOptionsSchema },
      },
    },
    async request => {
      const user = requireUser(request);
      const options = await createPasskeyRegistrationOptions(context, user);
      return { options: { ...options } };
    },
  );

  app.post(
    '/account/passkeys',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Verify and store a new passkey',
        body: passkeyRegistrationSchema,
        response: { 200: passkeySchema },
      },
    },
    request => registerPasskey(context, requireUser(request).id, request.body),
  );

  app.delete(
    '/account/passkeys/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Remove a passkey',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const user = requireUser(request);
      await deletePasskey(context.db, user.id, request.params.id);
      return reply.status(204).send();
    },
  );
}
