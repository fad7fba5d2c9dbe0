const KINDS = [
  'airport',
  'restaurant',
  'item',
  'group',
  'option',
  'image',
] as const;

/** A fixed UUID for the record of `kind` at a path of at most six indexes, each under 255. */
export function buildSampleId(
  kind: (typeof KINDS)[number],
  indexPath: number[],
): string {
  const prefix = String(KINDS.indexOf(kind) + 1).padStart(8, '0');
  const suffix = indexPath
    .map(index => (index + 1).toString(16).padStart(2, '0'))
    .join('')
    .padEnd(12, '0');
  return `${prefix}-0000-4000-8000-${suffix}`;
}
