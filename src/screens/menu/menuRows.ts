import type { MenuItem } from '../../../core/api/menus';
import type { DietaryTag } from '../../../core/dietary';

export type MenuRow =
  | { type: 'category'; key: string; name: string }
  | { type: 'item'; key: string; item: MenuItem };

export interface MenuCategory {
  name: string;
  /** The index of the category's heading in the rows. */
  rowIndex: number;
}

/** Lists the items that have all of `dietaryTags`, with a heading before each category. */
export function buildMenuRows(items: MenuItem[], dietaryTags: DietaryTag[]) {
  const rows: MenuRow[] = [];
  const categories: MenuCategory[] = [];
  for (const item of items) {
    if (!dietaryTags.every(tag => item.dietaryTags.includes(tag))) {
      continue;
    }
    const name = item.category;
    if (categories[categories.length - 1]?.name !== name) {
      categories.push({ name, rowIndex: rows.length });
      rows.push({ type: 'category', key: `category-${item.id}`, name });
    }
    rows.push({ type: 'item', key: item.id, item });
  }
  return { rows, categories };
}
