import { sql } from 'kysely';
import type { Menu, MenuItem } from '../../core/api/menus';
import {
  buildImageUrl,
  getImageId,
  IMAGE_PATH_PREFIX,
} from '../../core/imageUrls';
import type { Database } from '../database/database';
import {
  buildAnyOperand,
  executePrepared,
} from '../database/preparedStatements';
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

/**
 * A JSON array of MenuItem in display order, in which a category sorts by its
 * first item. PostgreSQL serializes it, so filling the cache allocates no item objects.
 */
export async function getMenuItemsJson(
  db: Database,
  restaurantId: string,
): Promise<string> {
  const { rows } = await sql<{ json: string }>`
    SELECT array_to_json(ARRAY(
      SELECT item
      FROM menu_items, LATERAL (
        SELECT
          id, restaurant_id AS "restaurantId", category, name, description,
          price_cents AS "priceCents", ${IMAGE_PATH_PREFIX} || image_id AS "imageUrl",
          sold_out AS "soldOut", modifier_groups AS "modifierGroups",
          dietary_tags AS "dietaryTags", allergens
      ) AS item
      WHERE restaurant_id = ${restaurantId}
      ORDER BY
        min(position) OVER (PARTITION BY item.category), item.category,
        position, item.name, item.id
    ))::text AS json`.execute(db);
  return rows[0]?.json ?? '[]';
}

export async function listMenuItems(
  db: Database,
  restaurantId: string,
): Promise<MenuItem[]> {
  return JSON.parse(await getMenuItemsJson(db, restaurantId));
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

/** Omits unknown ids. */
export async function findItemsWithRestaurantVersion(
  db: Database,
  itemIds: readonly string[],
): Promise<{ item: MenuItem; restaurantVersion: string }[]> {
  const query = selectMenuItems(db)
    .innerJoin('restaurants', 'restaurants.id', 'menuItems.restaurantId')
    .select('restaurants.version')
    .where('menuItems.id', '=', buildAnyOperand(itemIds, 'uuid'));
  const rows = await executePrepared(db, query);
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
