/** A broken rule: `code` for programs, `message` for the user. */
export interface RuleViolation<Code extends string> {
  code: Code;
  message: string;
}

export type Result<Value, Code extends string> =
  | { ok: true; value: Value }
  | { ok: false; error: RuleViolation<Code> };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<Code extends string>(
  code: Code,
  message: string,
): Result<never, Code> {
  return { ok: false, error: { code, message } };
}
