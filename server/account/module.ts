import {
  deviceRegistrationSchema,
  updateAccountRequestSchema,
  userSchema,
} from '../../core/api/account';
import { getBearerToken, requireUser } from '../auth/accessControl';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { deleteAccount } from './deleteAccount';
import { registerDevice } from './devices';
import { registerFavoriteRoutes } from './favoriteRoutes';
import { registerPasskeyRoutes } from './passkeyRoutes';
import { updateUser } from './users';

export function registerAccountModule(
  app: HttpApp,
  context: ServerContext,
): void {
  app.get(
    '/account',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Get the signed-in user',
        response: { 200: userSchema },
      },
    },
    async request => requireUser(request),
  );

  app.patch(
    '/account',
    {
      config: { access: 'user' },
      schema: {
        summary: "Change the user's details or settings",
        body: updateAccountRequestSchema,
        response: { 200: userSchema },
      },
    },
    request => updateUser(context.db, requireUser(request), request.body),
  );

  app.delete(
    '/account',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Delete the user and anonymize their orders',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await deleteAccount(context, requireUser(request));
      return reply.status(204).send();
    },
  );

  app.put(
    '/account/device',
    {
      config: { access: 'user' },
      schema: {
        summary: "Register the current session's device",
        body: deviceRegistrationSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const session = {
        userId: requireUser(request).id,
        token: getBearerToken(request),
      };
      await registerDevice(context, session, request.body);
      return reply.status(204).send();
    },
  );

  registerFavoriteRoutes(app, context.db);
  registerPasskeyRoutes(app, context);
}
