import * as z from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../limits';
import { userSchema } from './account';
import { createTextSchema } from './common';

const EMAIL_MESSAGE = 'Enter an e-mail address such as name@example.com.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

/** Without `code` the server mails one; with it, the server answers a session. */
export const emailCodeRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
      `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the e-mail.`,
    )
    .optional(),
});

export const emailCodeSentSchema = z.object({ expiresAt: z.string() });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const passkeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

/** WebAuthn creation or request options in their JSON form, for the platform's passkey API. */
export const passkeyOptionsSchema = z.object({
  options: z.looseObject({ challenge: z.string() }),
});

const base64UrlSchema = z
  .string()
  .max(20_000)
  .regex(/^[\w-]+={0,2}$/);

const credentialFields = {
  id: base64UrlSchema.max(1_400),
  rawId: base64UrlSchema,
  type: z.literal('public-key'),
  clientExtensionResults: z.object({}).default({}),
};

const passkeyAssertionSchema = z.object({
  ...credentialFields,
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

/** Without `response` the server answers options; with it, a session. */
export const passkeySignInRequestSchema = z.object({
  response: passkeyAssertionSchema.optional(),
});

export const passkeyRegistrationSchema = z.object({
  name: createTextSchema('The passkey name', 60).optional(),
  response: z.object({
    ...credentialFields,
    response: z.object({
      clientDataJSON: base64UrlSchema,
      attestationObject: base64UrlSchema,
    }),
  }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;
