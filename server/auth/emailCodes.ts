import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Session } from '../../core/api/auth';
import { SIGN_IN_CODE_LENGTH } from '../../core/limits';
import { DAY_MS, MINUTE_MS } from '../../core/time';
import { findOrCreateUser } from '../account/users';
import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import type { MailMessage } from '../mail/mailer';
import {
  consumeRateLimit,
  type RateLimit,
  refundRateLimit,
  resetRateLimits,
} from '../rateLimits/counters';
import type { Settings } from '../settings';
import { createSession } from './sessions';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

// Keyed, because an unkeyed hash of six digits is reversed by enumeration.
function computeHmac(settings: Settings, text: string): Buffer {
  return createHmac('sha256', settings.signInCodeSecret).update(text).digest();
}

function hashCode(settings: Settings, email: string, code: string): Buffer {
  return computeHmac(settings, `${email}:${code}`);
}

/** With MAX_ATTEMPT_COUNT, these allow 125 guesses a day for one address. */
function buildSendLimits(settings: Settings, email: string): RateLimit[] {
  const emailHash = computeHmac(settings, email).toString('base64url');
  return [
    { key: `codes:${emailHash}`, maxHitCount: 5, windowMs: 15 * MINUTE_MS },
    { key: `daily-codes:${emailHash}`, maxHitCount: 25, windowMs: DAY_MS },
  ];
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

function buildCodeMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Preboard sign-in code',
    text: [
      `Your Preboard sign-in code is ${code}.`,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

function createExpiredCodeError(): HttpError {
  return new HttpError(
    400,
    'code_expired',
    'That code has expired or was already used. Ask for a new one.',
  );
}

/** Replaces any earlier code for `email`, and returns the new code's expiry. */
export async function sendEmailCode(
  { db, clock, settings, mailer, logger }: ServerContext,
  email: string,
): Promise<Date> {
  const now = clock.now();
  const sendLimits = buildSendLimits(settings, email);
  for (const limit of sendLimits) {
    await consumeRateLimit(db, limit, 'codes for this address', now);
  }

  const code = generateCode();
  // Sent directly, because a queued job would store the code in plain text.
  try {
    await mailer.sendMail(buildCodeMail(email, code));
  } catch (error) {
    logger.warn({ err: error }, 'Sending a sign-in code failed');
    for (const limit of sendLimits) {
      await refundRateLimit(db, limit, now);
    }
    throw new HttpError(
      503,
      'mail_unavailable',
      'We could not send the e-mail. Check the address and try again in a moment.',
    );
  }

  // Stored after sending, so a refunded send grants no further attempts.
  const values = {
    email,
    codeHash: hashCode(settings, email, code),
    attemptCount: 0,
    expiresAt: new Date(now + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insertInto('signInCodes')
    .values(values)
    .onConflict(conflict => conflict.column('email').doUpdateSet(values))
    .execute();
  return values.expiresAt;
}

export async function verifyEmailCode(
  { db, clock, settings }: ServerContext,
  email: string,
  code: string,
): Promise<Session> {
  const now = clock.now();
  // The attempt is committed before the comparison, so concurrent guesses all count.
  const storedCode = await db
    .updateTable('signInCodes')
    .set(expression => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('expiresAt', '>', new Date(now))
    .returning(['codeHash', 'attemptCount'])
    .executeTakeFirst();
  if (!storedCode) {
    throw createExpiredCodeError();
  }
  if (storedCode.attemptCount > MAX_ATTEMPT_COUNT) {
    throw new HttpError(
      429,
      'too_many_attempts',
      'Too many wrong codes. Ask for a new one.',
    );
  }
  if (!timingSafeEqual(storedCode.codeHash, hashCode(settings, email, code))) {
    throw new HttpError(
      400,
      'code_incorrect',
      'That code is not right. Check the newest e-mail and try again.',
    );
  }

  return db.transaction().execute(async transaction => {
    const { numDeletedRows } = await transaction
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .where('codeHash', '=', storedCode.codeHash)
      .executeTakeFirst();
    if (numDeletedRows === 0n) {
      throw createExpiredCodeError();
    }
    await resetRateLimits(transaction, buildSendLimits(settings, email));
    const user = await findOrCreateUser(transaction, email);
    return { token: await createSession(transaction, user.id, now), user };
  });
}
