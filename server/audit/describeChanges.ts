import { isDeepStrictEqual } from 'node:util';

/** For each audited field: its name in the record, and how to write its value. */
export type AuditedFields<Fields> = {
  [Key in keyof Fields]?: {
    label: string;
    format?: (value: Fields[Key], record: Fields) => string;
  };
};

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') {
    return value ? 'on' : 'off';
  }
  const text = Array.isArray(value) ? value.join(', ') : String(value ?? '');
  return text || 'none';
}

/** Such as "price $4.50 to $4.75; sold out off to on". Empty when no audited field differs. */
export function describeChanges<Fields extends object>(
  before: Fields,
  after: Fields,
  auditedFields: AuditedFields<Fields>,
): string {
  const descriptions: string[] = [];
  for (const key in auditedFields) {
    const field = auditedFields[key];
    if (field && !isDeepStrictEqual(before[key], after[key])) {
      const { label, format = formatValue } = field;
      descriptions.push(
        `${label} ${format(before[key], before)} to ${format(
          after[key],
          after,
        )}`,
      );
    }
  }
  return descriptions.join('; ');
}
