import { MAX_MENU_ITEMS } from '../../core/api/menuEditor';
import type { MenuItem } from '../../core/api/menus';
import { HttpError } from '../http/httpError';
import { buildItemKey, normalizeName } from './itemChanges';

export const MENU_TOO_LARGE_MESSAGE = `A menu can have at most ${MAX_MENU_ITEMS.toLocaleString(
  'en-US',
)} items.`;

/** Throws a 409 when one of `changedItems` has the name and category of one of `otherItems`. */
export function assertUniqueNames(
  changedItems: MenuItem[],
  otherItems: MenuItem[],
): void {
  const usedKeys = new Set(otherItems.map(buildItemKey));
  const duplicate = changedItems.find(item => usedKeys.has(buildItemKey(item)));
  if (duplicate) {
    throw new HttpError(
      409,
      'duplicate_item',
      `${duplicate.category} already has an item named ${duplicate.name}.`,
    );
  }
}

/** The returned function maps "drinks" to "Drinks" once either `items` or an earlier call has used that spelling. */
export function createCategoryResolver(
  items: MenuItem[],
): (category: string) => string {
  const spellings = new Map(
    items.map(({ category }) => [normalizeName(category), category]),
  );
  return category => {
    const key = normalizeName(category);
    const spelling = spellings.get(key) ?? category;
    spellings.set(key, spelling);
    return spelling;
  };
}
