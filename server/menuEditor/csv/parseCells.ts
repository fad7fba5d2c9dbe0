import { parseDollars } from '../../../core/amountText';
import {
  itemFieldsSchema,
  type ModifierGroupInput,
} from '../../../core/api/menuEditor';
import {
  type Allergen,
  ALLERGEN_LABELS,
  DIETARY_TAG_LABELS,
  type DietaryTag,
} from '../../../core/dietary';
import { normalizeWords } from './columnMapping';

const MAX_QUOTED_LENGTH = 40;
// A spreadsheet's Scientific format, such as 1.25E+01.
const SCIENTIFIC_PATTERN = /^\d\.\d+E[+-]\d\d$/;
const YES_PATTERN = /^(yes|y|true|1|x)$/i;
const NO_PATTERN = /^(no|n|false|0)$/i;
const NOT_STATED_PATTERN = /^(|-|n\/?a|null|unknown|not stated)$/i;

const DIETARY_SYNONYMS: Record<string, DietaryTag> = {
  veggie: 'vegetarian',
  gf: 'gluten_free',
  df: 'dairy_free',
};
const ALLERGEN_SYNONYMS: Record<string, Allergen> = {
  dairy: 'milk',
  egg: 'eggs',
  peanut: 'peanuts',
  'tree nut': 'tree_nuts',
  soya: 'soy',
  soybeans: 'soy',
  crustaceans: 'shellfish',
};

/** A problem confined to one row. `message` is shown to the manager. */
export class RowError extends Error {}

export function shortenCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH
    ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…`
    : cell;
}

function createCellError(cell: string, explanation: string): RowError {
  return new RowError(`“${shortenCell(cell)}” ${explanation}`);
}

/** A `header` such as "price_cents" means that the column holds cents. */
export function parsePriceCell(cell: string, header: string): number {
  if (!cell) {
    throw new RowError('The price is missing. Add one, or delete the row.');
  }
  if (/\bcents\b/.test(normalizeWords(header))) {
    if (!/^\d+$/.test(cell)) {
      throw createCellError(cell, 'is not a whole number of cents.');
    }
    return Number(cell);
  }
  const cents = parseDollars(
    SCIENTIFIC_PATTERN.test(cell) ? String(Number(cell)) : cell,
  );
  if (cents === null) {
    const hasSeveralAmounts = /\d[^\d.,]\D*\d|\d, \D*\d/.test(
      shortenCell(cell),
    );
    throw createCellError(
      cell,
      hasSeveralAmounts
        ? 'has more than one price. Give each size a row of its own, or add sizes as options after the import.'
        : 'is not a price. Write US dollars with at most two decimals, such as 12.50.',
    );
  }
  return cents;
}

export function parseYesNoCell(cell: string, header: string): boolean {
  if (!YES_PATTERN.test(cell) && !NO_PATTERN.test(cell)) {
    throw createCellError(cell, `under ${header} must be yes or no.`);
  }
  return YES_PATTERN.test(cell);
}

/** The returned parser answers null for a cell that states nothing. */
function createListParser<Value extends string>(
  noun: string,
  labels: Record<Value, string>,
  synonyms: Record<string, Value>,
) {
  const valuesByWords = new Map(Object.entries(synonyms));
  for (const value in labels) {
    valuesByWords.set(normalizeWords(value), value);
  }
  const choices = Object.values(labels).join(', ');

  return (cell: string): Value[] | null => {
    if (NOT_STATED_PATTERN.test(cell)) {
      return null;
    }
    if (/^none$/i.test(cell)) {
      return [];
    }
    const entries = cell
      .split(/[,;|/&\n]|\band\b/i)
      .filter(entry => entry.trim());
    const values = entries.map(entry => {
      const value = valuesByWords.get(normalizeWords(entry));
      if (!value) {
        throw createCellError(
          entry.trim(),
          `is not ${noun} we list. Use ${choices} or None.`,
        );
      }
      return value;
    });
    return values.length > 0 ? values : null;
  };
}

export const parseDietaryCell = createListParser(
  'a dietary tag',
  DIETARY_TAG_LABELS,
  DIETARY_SYNONYMS,
);
export const parseAllergensCell = createListParser(
  'an allergen',
  ALLERGEN_LABELS,
  ALLERGEN_SYNONYMS,
);

export function parseOptionsCell(cell: string): ModifierGroupInput[] {
  try {
    return itemFieldsSchema.shape.modifierGroups.parse(
      JSON.parse(cell || '[]'),
    );
  } catch {
    throw new RowError(
      'The options are not valid. Keep that cell as it was exported, or ignore its column.',
    );
  }
}
