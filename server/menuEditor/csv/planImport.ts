import { MAX_MENU_ITEMS } from '../../../core/api/menuEditor';
import type {
  ColumnMapping,
  ImportProblem,
  MenuImport,
} from '../../../core/api/menuImport';
import type { Menu, MenuItem } from '../../../core/api/menus';
import { describeItemChanges } from '../describeItemChanges';
import {
  applyItemChanges,
  buildItemKey,
  createBlankItem,
} from '../itemChanges';
import { createCategoryResolver, MENU_TOO_LARGE_MESSAGE } from '../menuRules';
import { detectColumnMapping, findMappingProblems } from './columnMapping';
import { createItemMatcher } from './matchItems';
import { RowError, shortenCell } from './parseCells';
import { parseRow } from './parseRow';
import type { Table } from './readTable';

export interface PlannedItem
  extends Pick<MenuImport['items'][number], 'row' | 'action' | 'changes'> {
  item: MenuItem;
}

export interface ImportPlan extends Omit<MenuImport, 'items'> {
  plannedItems: PlannedItem[];
}

/** Converts each row, and turns each RowError into a problem. */
function convertRows<Row extends { rowNumber: number }, Value>(
  rows: Row[],
  convertRow: (row: Row) => Value,
) {
  const values: Value[] = [];
  const problems: ImportProblem[] = [];
  for (const row of rows) {
    try {
      values.push(convertRow(row));
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      problems.push({ row: row.rowNumber, message: error.message });
    }
  }
  return { values, problems };
}

function planRows(menu: Menu, table: Table, mapping: ColumnMapping) {
  const parsed = convertRows(table.rows, row => ({
    rowNumber: row.rowNumber,
    ...parseRow(row, table.headers, mapping),
  }));
  const findStoredItem = createItemMatcher(menu.items, parsed.values);
  const resolveCategory = createCategoryResolver(menu.items);
  const rowNumbersByKey = new Map<string, number>();

  const planned = convertRows(parsed.values, (parsedRow): PlannedItem => {
    const row = parsedRow.rowNumber;
    const storedItem = findStoredItem(parsedRow);
    const item = applyItemChanges(
      storedItem ?? createBlankItem(menu.restaurant.id),
      parsedRow.fields,
    );
    item.category = resolveCategory(item.category);

    const earlierRow = rowNumbersByKey.get(buildItemKey(item));
    if (earlierRow) {
      throw new RowError(
        `${item.name} is already in row ${earlierRow}. Delete one of the two, or give them different names.`,
      );
    }
    rowNumbersByKey.set(buildItemKey(item), row);

    if (!storedItem) {
      return { row, item, action: 'create', changes: '' };
    }
    const changes = describeItemChanges(storedItem, item);
    return { row, item, action: changes ? 'update' : 'none', changes };
  });

  return {
    plannedItems: planned.values,
    problems: [...parsed.problems, ...planned.problems],
  };
}

/** Works out what importing `table` would do to `menu`, without I/O. */
export function planImport(
  menu: Menu,
  table: Table,
  mapping = detectColumnMapping(table.headers),
): ImportPlan {
  const columns = table.headers.map((header, index) => ({
    header,
    example: shortenCell(
      table.rows.find(row => row.cells[index])?.cells[index] ?? '',
    ),
    field: mapping[index] ?? null,
  }));
  const mappingProblems = findMappingProblems(table.headers, mapping).map(
    message => ({ row: table.headerRowNumber, message }),
  );
  if (mappingProblems.length > 0) {
    return {
      columns,
      needsMapping: true,
      plannedItems: [],
      problems: mappingProblems,
    };
  }

  const { plannedItems, problems } = planRows(menu, table, mapping);
  const createdCount = plannedItems.filter(
    ({ action }) => action === 'create',
  ).length;
  if (table.rows.length === 0) {
    problems.push({ row: null, message: 'The file has no items.' });
  }
  if (menu.items.length + createdCount > MAX_MENU_ITEMS) {
    problems.push({ row: null, message: MENU_TOO_LARGE_MESSAGE });
  }
  problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return { columns, needsMapping: false, plannedItems, problems };
}
