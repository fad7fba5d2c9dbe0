import * as z from 'zod';

export const NO_CHANGES_MESSAGE =
  'The request names no field that can be changed.';

export function hasAnyField(changes: object): boolean {
  return Object.keys(changes).length > 0;
}

/** `label` starts the error message, as in "The prep time". */
export function createIntegerSchema(label: string, min: number, max: number) {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}
