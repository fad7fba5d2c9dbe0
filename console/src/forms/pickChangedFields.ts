/** The part of `parsedValues` whose inputs were edited. Sending only that keeps a colleague's concurrent change to another field. */
export function pickChangedFields<Values extends object>(
  parsedValues: Values,
  inputs: Partial<Record<keyof Values, unknown>>,
  initialInputs: Partial<Record<keyof Values, unknown>> | undefined,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key in parsedValues) {
    if (JSON.stringify(inputs[key]) !== JSON.stringify(initialInputs?.[key])) {
      changes[key] = parsedValues[key];
    }
  }
  return changes;
}
