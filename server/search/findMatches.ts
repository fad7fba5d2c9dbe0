import { sql, type SqlBool } from 'kysely';
import type { SearchQuery, SearchResults } from '../../core/api/search';
import type { DietaryTag } from '../../core/dietary';
import { DISH_COLUMNS, mapItemRow } from '../catalog/menuItems';
import type { Database } from '../database/database';

const MAX_DISH_RESULTS = 50;

/** Matches a word that starts with `prefix` or equals one of `alternatives`. */
export interface SearchTerm {
  prefix: string;
  alternatives: string[];
}

function quoteLexeme(word: string): string {
  return `'${word.replace(/['\\]/g, '$&$&')}'`;
}

function buildTextQuery(terms: SearchTerm[], operator: '&' | '|') {
  const clauses = terms.map(({ prefix, alternatives }) => {
    const lexemes = [
      `${quoteLexeme(prefix)}:*`,
      ...alternatives.map(quoteLexeme),
    ];
    return `(${lexemes.join('|')})`;
  });
  return sql`${clauses.join(operator)}::tsquery`;
}

function buildDietaryCondition(tags: DietaryTag[]) {
  const conditions = tags.map(tag => {
    const acceptedTags = tag === 'vegetarian' ? [tag, 'vegan'] : [tag];
    return sql`dietary_tags && ${acceptedTags}`;
  });
  return sql<SqlBool>`${sql.join(conditions, sql` AND `)}`;
}

/** Reads only the airport's own rows, so the cost does not grow with the number of airports. */
export async function findMatches(
  db: Database,
  { airportId, dietary }: SearchQuery,
  terms: SearchTerm[],
): Promise<SearchResults> {
  let restaurants = db
    .selectFrom('restaurants')
    .select('id')
    .where('airportId', '=', airportId)
    .where('listed', '=', true);
  let dishes = db
    .selectFrom('restaurants')
    .crossJoinLateral(eb =>
      eb
        .selectFrom('menuItems')
        .selectAll()
        .whereRef('restaurantId', '=', 'restaurants.id')
        // Stops the planner from flattening this into a scan of every airport's items.
        .offset(0)
        .as('menuItems'),
    )
    .select(DISH_COLUMNS)
    .where('airportId', '=', airportId)
    .where('listed', '=', true)
    .orderBy('soldOut');

  if (dietary.length > 0) {
    const hasTags = buildDietaryCondition(dietary);
    dishes = dishes.where(hasTags);
    restaurants = restaurants.where(eb =>
      eb.exists(
        eb
          .selectFrom('menuItems')
          .select('menuItems.id')
          .whereRef('restaurantId', '=', 'restaurants.id')
          .where(hasTags),
      ),
    );
  }
  if (terms.length > 0) {
    const allTerms = buildTextQuery(terms, '&');
    const anyTerm = buildTextQuery(terms, '|');
    restaurants = restaurants
      .where(sql<SqlBool>`search_vector @@ ${allTerms}`)
      .orderBy(sql`ts_rank(search_vector, ${anyTerm})`, 'desc');
    // In "runway fries", one term names the dish and the other its restaurant.
    dishes = dishes
      .where(sql<SqlBool>`menu_items.search_vector @@ ${anyTerm}`)
      .where(
        sql<SqlBool>`(menu_items.search_vector || restaurants.search_vector) @@ ${allTerms}`,
      )
      .orderBy(sql`ts_rank(menu_items.search_vector, ${anyTerm})`, 'desc');
  }

  const [restaurantRows, dishRows] = await Promise.all([
    restaurants.orderBy('name').execute(),
    dishes
      .orderBy('position')
      .orderBy('menuItems.id')
      .limit(MAX_DISH_RESULTS)
      .execute(),
  ]);
  return {
    restaurantIds: restaurantRows.map(row => row.id),
    dishes: dishRows.map(mapItemRow),
  };
}
