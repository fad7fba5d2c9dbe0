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

function selectListings(db: Database) {
  return db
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
    .orderBy('restaurants.name')
    .orderBy('restaurants.id');
}

/** `word` is a result of splitSearchWords. The airports are matched once, not once per restaurant. */
function buildWordCondition(word: string) {
  const isAirportMatch = containsWord(sql`(code || ' ' || city)`, word);
  // PostgreSQL lowers other letters only in some locales, so search_text keeps their case.
  const isRestaurantMatch = /^[a-z0-9]+$/.test(word)
    ? sql`search_text LIKE ${`%${word}%`}`
    : containsWord(sql`search_text`, word);
  return sql<boolean>`(
    ${isRestaurantMatch}
    OR airport_id = ANY(ARRAY(SELECT id FROM airports WHERE ${isAirportMatch}))
  )`;
}

/** The restaurants within `access` that contain every word of `query`, by name. */
export async function searchStaffRestaurants(
  db: Database,
  access: StaffAccess,
  { query, airportId, cursor }: RestaurantSearchQuery,
): Promise<RestaurantPage> {
  // Selecting only ids keeps the scan inside the covering index.
  let pageIds = db
    .selectFrom('restaurants')
    .select('id')
    .where(eb => eb.and(splitSearchWords(query).map(buildWordCondition)))
    .orderBy('name')
    .orderBy('id')
    .limit(PAGE_SIZE + 1);
  if (!access.isOperator) {
    const restaurantIds = access.memberships.map(
      membership => membership.restaurantId,
    );
    pageIds = pageIds.where(sql<boolean>`id = ANY(${restaurantIds})`);
  }
  if (airportId) {
    pageIds = pageIds.where('airportId', '=', airportId);
  }
  if (cursor) {
    pageIds = pageIds.where(
      sql<boolean>`(name, id) > (SELECT name, id FROM restaurants WHERE id = ${cursor})`,
    );
  }

  const matchingRows = await selectListings(db)
    .where('restaurants.id', '=', sql<string>`ANY(ARRAY${pageIds})`)
    .execute();
  const { rows, nextCursor } = splitPage(
    matchingRows,
    PAGE_SIZE,
    row => row.id,
  );
  return { restaurants: rows, nextCursor };
}
