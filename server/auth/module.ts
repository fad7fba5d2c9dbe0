import * as z from 'zod';
import {
  emailCodeRequestSchema,
  emailCodeSentSchema,
  passkeyOptionsSchema,
  passkeySignInRequestSchema,
  sessionSchema,
} from '../../core/api/auth';
import { MINUTE_MS } from '../../core/time';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { NO_CONTENT_RESPONSE } from '../http/responses';
import { consumeRateLimit } from '../rateLimits/counters';
import { getBearerToken, requireUser } from './accessControl';
import { sendEmailCode, verifyEmailCode } from './emailCodes';
import { createPasskeySignInOptions, signInWithPasskey } from './passkeySignIn';
import { revokeSession } from './sessions';
import { registerWellKnownRoutes } from './wellKnownRoutes';

/** Generous by default, since a whole terminal shares one IP address. */
function limitSignInsByIp({ db, clock, settings }: ServerContext, ip: string) {
  const limit = {
    key: `sign-ins:${ip}`,
    maxHitCount: settings.rateLimits.signInsPerIp,
    windowMs: MINUTE_MS,
  };
  return consumeRateLimit(db, limit, 'sign-ins from this network', clock.now());
}

export function registerAuthModule(app: HttpApp, context: ServerContext): void {
  app.post(
    '/auth/email-code',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a sign-in code, or exchange one for a session',
        body: emailCodeRequestSchema,
        response: { 200: z.union([sessionSchema, emailCodeSentSchema]) },
      },
    },
    async ({ body: { email, code }, ip }) => {
      if (code) {
        return verifyEmailCode(context, email, code);
      }
      await limitSignInsByIp(context, ip);
      const expiresAt = await sendEmailCode(context, email);
      return { expiresAt: expiresAt.toISOString() };
    },
  );

  app.post(
    '/auth/passkey',
    {
      config: { access: 'public' },
      schema: {
        summary:
          'Get a passkey challenge, or exchange its answer for a session',
        body: passkeySignInRequestSchema,
        response: { 200: z.union([sessionSchema, passkeyOptionsSchema]) },
      },
    },
    async ({ body: { response }, ip }) => {
      if (response) {
        return signInWithPasskey(context, response);
      }
      await limitSignInsByIp(context, ip);
      return { options: { ...(await createPasskeySignInOptions(context)) } };
    },
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Revoke the current session',
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const user = requireUser(request);
      await revokeSession(context.db, user.id, getBearerToken(request));
      return reply.status(204).send();
    },
  );

  registerWellKnownRoutes(app, context.settings);
}
