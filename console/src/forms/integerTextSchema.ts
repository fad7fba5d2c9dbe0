import * as z from 'zod';

/** Converts a text field such as "15" to a number. */
export const integerTextSchema = z
  .string()
  .trim()
  .regex(/^-?\d+$/, 'Enter a whole number.')
  .transform(Number);
