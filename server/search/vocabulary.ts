import { sql } from 'kysely';
import SearchableMap from 'minisearch/SearchableMap';
import type { Database } from '../database/database';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_CORRECTIONS = 5;

/** The distinct words of an airport's restaurants and dishes. */
export type Vocabulary = SearchableMap<true>;

export async function loadVocabulary(
  db: Database,
  airportId: string,
): Promise<Vocabulary> {
  const { rows } = await sql<{ words: string[] }>`
    SELECT to_json(ARRAY(
      SELECT unnest(tsvector_to_array(search_vector))
      FROM restaurants WHERE airport_id = ${airportId}
      UNION
      SELECT unnest(tsvector_to_array(search_vector))
      FROM menu_items WHERE restaurant_id = ANY(ARRAY(
        SELECT id FROM restaurants WHERE airport_id = ${airportId}
      ))
    )) AS words`.execute(db);
  const vocabulary: Vocabulary = new SearchableMap();
  rows[0]?.words.forEach(word => vocabulary.set(word, true));
  return vocabulary;
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** The known words within a small typo of `word`. Empty when `word` starts a known word. */
export function findCorrections(
  vocabulary: Vocabulary,
  word: string,
): string[] {
  if (
    word.length < MIN_LENGTH_FOR_ONE_EDIT ||
    vocabulary.atPrefix(word).size > 0
  ) {
    return [];
  }
  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const candidates = [...vocabulary.fuzzyGet(word, 2)].map(
    ([candidate, [, distance]]) => ({
      candidate,
      // Two swapped letters are one typo, although their edit distance is 2.
      distance: sortLetters(candidate) === sortLetters(word) ? 1 : distance,
    }),
  );
  const bestDistance = Math.min(
    maxDistance,
    ...candidates.map(({ distance }) => distance),
  );
  return candidates
    .filter(({ distance }) => distance === bestDistance)
    .slice(0, MAX_CORRECTIONS)
    .map(({ candidate }) => candidate);
}
