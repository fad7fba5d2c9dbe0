import { sql } from 'kysely';
import type {
  RestaurantPage,
  RestaurantSearchQuery,
  StaffAccess,
} from '../../core/api/staff';
import type { Database } from '../database/database';
import { splitPage } from '../database/paging';
import { containsWord, splitSearchWords } from '../database/textMatching';

const PAGE_SIZE = 50;
const SEARCHED_TEXT = sql<string>`concat_ws(' ', translate(restaurants.name, '''’', ''), cuisine, terminal, airports.code, airports.city)`;

export async function getStaffAccess(
  db: Database,
  userId: string,
): Promise<StaffAccess> {
  const rows = await db
    .selectFrom('staffMembers')
    .select(['restaurantId', 'role'])
    .where('userId', '=', userId)
    .orderBy('restaurantId')
    .execute();
  return {
    isOperator: rows.some(({ role }) => role === 'operator'),
    memberships: rows.flatMap(({ restaurantId, role }) =>
      restaurantId ? [{ restaurantId, role }] : [],
    ),
  };
}

/** The restaurants within `access` that contain every word of `query`, by name. */
export async function searchStaffRestaurants(
  db: Database,
  access: StaffAccess,
  { query, airportId, cursor }: RestaurantSearchQuery,
): Promise<RestaurantPage> {
  let selection = db
    .selectFrom('restaurants')
    .innerJoin('airports', 'airports.id', 'restaurants.airportId')
    .select([
      'restaurants.id',
      'restaurants.name',
      'cuisine',
      'airports.code as airportCode',
      'terminal',
      'acceptingOrders',
      'listed',
      sql<boolean>`hours <> '[]'`.as('hasHours'),
      // With EXISTS the planner may hash the whole menu_items table.
      sql<boolean>`(SELECT true FROM menu_items WHERE restaurant_id = restaurants.id LIMIT 1) IS TRUE`.as(
        'hasMenu',
      ),
    ])
    .where(eb =>
      eb.and(
        splitSearchWords(query).map(word => containsWord(SEARCHED_TEXT, word)),
      ),
    )
    .orderBy('restaurants.name')
    .orderBy('restaurants.id')
    .limit(PAGE_SIZE + 1);

  if (!access.isOperator) {
    const restaurantIds = access.memberships.map(
      membership => membership.restaurantId,
    );
    selection = selection.where(
      sql<boolean>`restaurants.id = ANY(${restaurantIds})`,
    );
  }
  if (airportId) {
    selection = selection.where('airportId', '=', airportId);
  }
  if (cursor) {
    selection = selection.where(
      sql<boolean>`(restaurants.name, restaurants.id) > (SELECT name, id FROM restaurants WHERE id = ${cursor})`,
    );
  }

  const { rows, nextCursor } = splitPage(
    await selection.execute(),
    PAGE_SIZE,
    row => row.id,
  );
  return { restaurants: rows, nextCursor };
}
