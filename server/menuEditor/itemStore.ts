import { sql } from 'kysely';
import type { MenuItem } from '../../core/api/menus';
import { groupByCategory } from '../../core/menuCategories';
import { buildItemRow } from '../catalog/menuItems';
import type { Database } from '../database/database';

// Keeps a statement well under PostgreSQL's 65,535 parameters.
const BATCH_SIZE = 500;

/** Inserts the new items and overwrites the existing ones. */
export async function saveItems(
  transaction: Database,
  items: MenuItem[],
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await transaction
      .insertInto('menuItems')
      .values(items.slice(start, start + BATCH_SIZE).map(buildItemRow))
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          category: ref('excluded.category'),
          name: ref('excluded.name'),
          description: ref('excluded.description'),
          priceCents: ref('excluded.priceCents'),
          imageId: ref('excluded.imageId'),
          soldOut: ref('excluded.soldOut'),
          modifierGroups: ref('excluded.modifierGroups'),
          dietaryTags: ref('excluded.dietaryTags'),
          allergens: ref('excluded.allergens'),
        })),
      )
      .execute();
  }
}

/** Stores the order of a whole menu, with each category's items adjacent. */
export async function saveItemOrder(
  transaction: Database,
  items: MenuItem[],
): Promise<void> {
  const orderedIds = groupByCategory(items).flatMap(category =>
    category.items.map(item => item.id),
  );
  await sql`
    UPDATE menu_items SET position = ordered.position
    FROM unnest(${orderedIds}::uuid[]) WITH ORDINALITY AS ordered (id, position)
    WHERE menu_items.id = ordered.id AND menu_items.position <> ordered.position`.execute(
    transaction,
  );
}
