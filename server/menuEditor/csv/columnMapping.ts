import {
  type ColumnMapping,
  CSV_FIELD_LABELS,
  CSV_FIELDS,
  type CsvField,
} from '../../../core/api/menuImport';

const REQUIRED_FIELDS: CsvField[] = ['name', 'priceCents'];

/** Patterns for normalized headers, most certain first. A later one applies only when no header matches an earlier one. */
const HEADER_PATTERNS: Record<CsvField, RegExp[]> = {
  name: [
    /^(menu )?(item|product|dish|article) (name|title)$/,
    /^name$/,
    /^(menu |food )?(item|product|dish|dishe|article|title)s?$/,
  ],
  priceCents: [
    /^price$/,
    /^(?!.*\b(cost|wholesale|purchase|supply|old|previous|compare|type|level)\b)(.*\b)?prices?\b(?! unit)/,
    /^(sell|retail)$/,
  ],
  category: [
    /^((menu|item|product) )?categor(y|ies)( name)?$/,
    /^((menu|item|product) )?(section|group|department|course)( name)?$/,
  ],
  description: [/^((item|product|dish) )?description$/, /^(desc|details)$/],
  soldOut: [/^(is )?(sold ?out|out of stock|unavailable)$/],
  available: [/^(is )?available$/],
  dietaryTags: [/^diet(ary)?( (tags?|info|labels?))?$/],
  allergens: [/^(allergens?|allergies|allergy)( info)?$/],
  modifierGroups: [/^options json$/],
  id: [/^preboard id$/],
};

/** Converts "ItemName", "ITEM_NAME" and " Item name* " to "item name". */
export function normalizeWords(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]+/gu, ' ')
    .trim();
}

/** Gives a field to every header that fits it equally well; findMappingProblems reports that. */
export function detectColumnMapping(headers: string[]): ColumnMapping {
  const normalizedHeaders = headers.map(header =>
    normalizeWords(header).replace(/ (in )?(usd|dollars)$/, ''),
  );
  const bestPatterns = CSV_FIELDS.map(field => ({
    field,
    pattern: HEADER_PATTERNS[field].find(pattern =>
      normalizedHeaders.some(header => pattern.test(header)),
    ),
  }));
  return normalizedHeaders.map(
    header =>
      bestPatterns.find(({ pattern }) => pattern?.test(header))?.field ?? null,
  );
}

export function findMappingProblems(
  headers: string[],
  mapping: ColumnMapping,
): string[] {
  return CSV_FIELDS.flatMap(field => {
    const label = CSV_FIELD_LABELS[field];
    const matches = headers.filter(
      (_header, index) => mapping[index] === field,
    );
    if (matches.length > 1) {
      return `Several columns could be ${label}: ${matches.join(
        ', ',
      )}. Choose one and ignore the others.`;
    }
    return matches.length === 0 && REQUIRED_FIELDS.includes(field)
      ? `We cannot tell which column is ${label}. Choose it, or name it “${label}” in the file.`
      : [];
  });
}
