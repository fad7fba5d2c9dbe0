import * as z from 'zod';
import { MAX_ORDER_CENTS } from '../limits';
import { formatCents } from '../money';

// PostgreSQL stores neither NUL nor, in jsonb, an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

export const idSchema = z.guid('That id is not valid.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Give the time as an ISO 8601 instant.',
});
export const centsSchema = z
  .int('Amounts are whole cents.')
  .min(0, 'An amount cannot be negative.')
  .max(
    MAX_ORDER_CENTS,
    `An amount can be at most ${formatCents(MAX_ORDER_CENTS)}.`,
  );

/** Trimmed user text. `label` starts each error message, as in "The note". */
export function createTextSchema(label: string, maxLength: number) {
  return z
    .string(`${label} must be text.`)
    .trim()
    .max(maxLength, `${label} can have at most ${maxLength} characters.`)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      `${label} contains a character that cannot be saved.`,
    );
}

export function createRequiredTextSchema(label: string, maxLength: number) {
  return createTextSchema(label, maxLength).min(1, `${label} is required.`);
}

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
