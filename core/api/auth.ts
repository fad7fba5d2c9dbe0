import * as z from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../limits';
import { userSchema } from './account';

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

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const passkeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;
