import { DEFAULT_CATEGORY } from '../../../core/api/menuEditor';
import type { MenuItem } from '../../../core/api/menus';
import { buildItemKey, normalizeName } from '../itemChanges';
import { RowError } from './parseCells';
import type { ParsedRow } from './parseRow';

/**
 * The returned function finds the stored item that a row updates: by category
 * and name, or else by the exported id, which lets a row rename its item.
 */
export function createItemMatcher(
  storedItems: MenuItem[],
  rows: ParsedRow[],
): (row: ParsedRow) => MenuItem | undefined {
  const itemsByKey = new Map(
    storedItems.map(item => [buildItemKey(item), item]),
  );
  const itemsByName = new Map<string, MenuItem | 'ambiguous'>();
  for (const item of storedItems) {
    const name = normalizeName(item.name);
    itemsByName.set(name, itemsByName.has(name) ? 'ambiguous' : item);
  }

  function findByName({ fields: { category, name } }: ParsedRow) {
    const item = itemsByKey.get(
      buildItemKey({ category: category ?? DEFAULT_CATEGORY, name }),
    );
    return (
      item ?? (category ? undefined : itemsByName.get(normalizeName(name)))
    );
  }

  // A row copied in a spreadsheet repeats its source's id, so an id matches at most once.
  const itemsMatchedByName = new Set(rows.map(findByName));
  const unmatchedItemsById = new Map(
    storedItems
      .filter(item => !itemsMatchedByName.has(item))
      .map(item => [item.id, item]),
  );

  return row => {
    const match = findByName(row);
    if (match && match !== 'ambiguous') {
      return match;
    }
    const item = unmatchedItemsById.get(row.itemId ?? '');
    if (item) {
      unmatchedItemsById.delete(item.id);
    } else if (match === 'ambiguous') {
      throw new RowError(
        `Several categories have an item named ${row.fields.name}. Give this row a category.`,
      );
    }
    return item;
  };
}
