import { sql } from 'kysely';
import type { SearchQuery, SearchResults } from '../../core/api/search';
import { createVersionedCache } from '../catalog/versionedCache';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { findMatches, type SearchTerm } from './findMatches';
import { findCorrections, loadVocabulary, type Vocabulary } from './vocabulary';

// About 300 bytes each.
const MAX_CACHED_WORDS = 40_000;
const PLURAL_PATTERNS = [/^(.{3,})s$/, /^(.{3,})es$/];
const CONNECTING_WORDS = ['and', 'with', 'the'];

/** Splits `query` with the SQL function that indexed the menus. */
async function parseTerms(db: Database, query: string): Promise<SearchTerm[]> {
  const { rows } = await sql<{ word: string }>`
    SELECT lexeme AS word FROM unnest(build_search_vector(${query}))`.execute(
    db,
  );
  const words = rows.map(row => row.word);
  const keywords = words.filter(word => !CONNECTING_WORDS.includes(word));
  return (keywords.length > 0 ? keywords : words).map(word => ({
    prefix: word,
    alternatives: PLURAL_PATTERNS.flatMap(
      pattern => pattern.exec(word)?.[1] ?? [],
    ),
  }));
}

export function createAirportSearch({ db, catalog }: ServerContext) {
  const vocabularies = createVersionedCache<Vocabulary>(
    MAX_CACHED_WORDS,
    vocabulary => vocabulary.size,
  );

  /** Corrects typos only when the query as typed finds nothing, so "rice" never finds "ice". */
  return async function searchAirport(
    search: SearchQuery,
  ): Promise<SearchResults> {
    const [airportVersion, terms] = await Promise.all([
      catalog.getAirportVersion(search.airportId),
      parseTerms(db, search.query),
    ]);
    if (terms.length === 0 && search.dietary.length === 0) {
      return { restaurantIds: [], dishes: [] };
    }
    const results = await findMatches(db, search, terms);
    if (results.restaurantIds.length > 0 || results.dishes.length > 0) {
      return results;
    }

    const vocabulary = await vocabularies.getValue(
      search.airportId,
      airportVersion,
      () => loadVocabulary(db, search.airportId),
    );
    const correctedTerms = terms.map(({ prefix, alternatives }) => ({
      prefix,
      alternatives: [...alternatives, ...findCorrections(vocabulary, prefix)],
    }));
    return findMatches(db, search, correctedTerms);
  };
}
