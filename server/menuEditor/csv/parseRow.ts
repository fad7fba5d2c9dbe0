import {
  type ItemChanges,
  type NewItem,
  newItemSchema,
} from '../../../core/api/menuEditor';
import type { ColumnMapping, CsvField } from '../../../core/api/menuImport';
import {
  parseAllergensCell,
  parseDietaryCell,
  parseOptionsCell,
  parsePriceCell,
  parseYesNoCell,
  RowError,
} from './parseCells';
import type { TableRow } from './readTable';

const TOTALS_ROW_NAME = /^(grand |sub ?)?totals?:?$/i;

type RowValues = ItemChanges & { id?: string };

export interface ParsedRow {
  itemId: string | undefined;
  /** Omits what the row does not state. */
  fields: NewItem;
}

function collapseSpaces(cell: string): string {
  return cell.replace(/\s+/g, ' ');
}

const CELL_PARSERS: Record<
  CsvField,
  (cell: string, header: string) => RowValues
> = {
  id: cell => ({ id: cell.toLowerCase() }),
  name: cell => ({ name: collapseSpaces(cell) }),
  category: cell => (cell ? { category: collapseSpaces(cell) } : {}),
  description: cell => ({ description: cell }),
  priceCents: (cell, header) => ({ priceCents: parsePriceCell(cell, header) }),
  soldOut: (cell, header) =>
    cell ? { soldOut: parseYesNoCell(cell, header) } : {},
  available: (cell, header) =>
    cell ? { soldOut: !parseYesNoCell(cell, header) } : {},
  dietaryTags: cell => ({ dietaryTags: parseDietaryCell(cell) ?? [] }),
  allergens: cell => ({ allergens: parseAllergensCell(cell) }),
  modifierGroups: cell => ({ modifierGroups: parseOptionsCell(cell) }),
};

function assertRowShape(
  { cells, hasQuoteError }: TableRow,
  columnCount: number,
): void {
  if (hasQuoteError) {
    throw new RowError('A quotation mark is misplaced or never closed.');
  }
  if (cells.length > columnCount) {
    throw new RowError(
      `This row has more cells than the file's ${columnCount} columns. Put quotation marks around any text or price that contains a comma.`,
    );
  }
  if (cells.length < columnCount) {
    throw new RowError(
      `This row fills only ${cells.length} of the file's ${columnCount} columns, so we cannot tell which cell is missing.`,
    );
  }
}

/** Throws a RowError for the row's first problem. */
export function parseRow(
  row: TableRow,
  headers: string[],
  mapping: ColumnMapping,
): ParsedRow {
  assertRowShape(row, headers.length);
  const cellValues = headers.map((header, index) => {
    const field = mapping[index];
    return field ? CELL_PARSERS[field](row.cells[index] ?? '', header) : {};
  });
  if (new Set(cellValues.flatMap(({ soldOut }) => soldOut ?? [])).size > 1) {
    throw new RowError('The Sold out and Available cells disagree.');
  }

  const values: RowValues = Object.assign({}, ...cellValues);
  if (!values.id && TOTALS_ROW_NAME.test(values.name || row.cells[0] || '')) {
    throw new RowError('This looks like a row of totals. Delete it.');
  }
  const result = newItemSchema.safeParse(values);
  if (!result.success) {
    throw new RowError(result.error.issues[0]?.message);
  }
  return { itemId: values.id, fields: result.data };
}
