import type { Menu, MenuItem } from '../../core/api/menus';
import { buildImageUrl, getImageId } from '../../core/imageUrls';
import type { Database } from '../database/database';
import { createNotFoundError } from '../http/httpError';
import { getRestaurant } from './restaurants';

/** The columns of an item other than its modifier groups. */
export const DISH_COLUMNS = [
  'menuItems.id',
  'menuItems.restaurantId',
  'menuItems.category',
  'menuItems.name',
  'menuItems.description',
  'menuItems.priceCents',
  'menuItems.imageId',
  'menuItems.soldOut',
  'menuItems.dietaryTags',
  'menuItems.allergens',
] as const;

function selectMenuItems(db: Database) {
  return db.selectFrom('menuItems').select([...DISH_COLUMNS, 'modifierGroups']);
}

export function mapItemRow<Row extends { imageId: string | null }>({
  imageId,
  ...fields
}: Row) {
  return { ...fields, imageUrl: imageId && buildImageUrl(imageId) };
}

/** In display order. A category is sorted by the position of its first item. */
export async function listMenuItems(
  db: Database,
  restaurantId: string,
): Promise<MenuItem[]> {
  const rows = await selectMenuItems(db)
    .where('restaurantId', '=', restaurantId)
    .orderBy(eb =>
      eb.fn.min('position').over(window => window.partitionBy('category')),
    )
    .orderBy('category')
    .orderBy('position')
    .orderBy('name')
    .orderBy('id')
    .execute();
  return rows.map(mapItemRow);
}

export async function getMenu(
  db: Database,
  restaurantId: string,
): Promise<Menu> {
  return {
    restaurant: await getRestaurant(db, restaurantId),
    items: await listMenuItems(db, restaurantId),
  };
}

export async function getMenuItem(
  db: Database,
  itemId: string,
): Promise<MenuItem> {
  const row = await selectMenuItems(db)
    .where('id', '=', itemId)
    .executeTakeFirstOrThrow(() => createNotFoundError('item'));
  return mapItemRow(row);
}

/** Omits the ids that are not on this restaurant's menu. */
export async function findItemsWithRestaurantVersion(
  db: Database,
  restaurantId: string,
  itemIds: readonly string[],
): Promise<{ item: MenuItem; restaurantVersion: string }[]> {
  const rows = await selectMenuItems(db)
    .innerJoin('restaurants', 'restaurants.id', 'menuItems.restaurantId')
    .select('restaurants.version')
    .where('restaurants.id', '=', restaurantId)
    .where(eb => eb('menuItems.id', '=', eb.fn.any(eb.val(itemIds))))
    .execute();
  return rows.map(({ version, ...row }) => ({
    item: mapItemRow(row),
    restaurantVersion: version,
  }));
}

export function buildItemRow({
  imageUrl,
  modifierGroups,
  ...fields
}: MenuItem) {
  return {
    ...fields,
    imageId: imageUrl && getImageId(imageUrl),
    modifierGroups: JSON.stringify(modifierGroups),
  };
}
