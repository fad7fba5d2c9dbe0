import type { JSONColumnType } from 'kysely';

/** A jsonb column with a default. It is written as a JSON string, since pg sends arrays as SQL arrays. */
export type OptionalJsonColumn<Value extends object> = JSONColumnType<
  Value,
  string | undefined
>;
