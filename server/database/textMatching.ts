import { type Expression, sql, type SqlBool } from 'kysely';
import { foldText } from '../../core/text';

const LAST_SCANNED_CODE_POINT = 0x1eff;

/** Maps "e" to "EeÈÉÊË…", and so on for the Latin, Greek and Cyrillic letters. */
function groupLetterVariants(): Map<string, string> {
  const variants = new Map<string, string>();
  for (let codePoint = 0; codePoint <= LAST_SCANNED_CODE_POINT; codePoint++) {
    const letter = String.fromCodePoint(codePoint);
    if (/\p{Cased_Letter}/u.test(letter)) {
      const baseLetter = foldText(letter);
      variants.set(baseLetter, (variants.get(baseLetter) ?? '') + letter);
    }
  }
  return variants;
}

const LETTER_VARIANTS = groupLetterVariants();

/** The runs of letters and digits in `query`, in lower case and without accents. */
export function splitSearchWords(query: string): string[] {
  return foldText(query).match(/[\p{Letter}\p{Mark}\p{Number}]+/gu) ?? [];
}

/**
 * True when `text` contains `word`, a result of splitSearchWords, in any case
 * and with any accents. Folding the pattern costs far less than folding each row.
 */
export function containsWord(
  text: Expression<string | null>,
  word: string,
): Expression<SqlBool> {
  const pattern = [...word]
    .map(character => `[${LETTER_VARIANTS.get(character) ?? character}]`)
    .join('');
  // Most text is ASCII, where LIKE gives the same answer in a fraction of the time.
  return sql`CASE WHEN octet_length(${text}) = length(${text})
    THEN lower(${text} COLLATE "C") LIKE ${`%${word}%`}
    ELSE ${text} ~ ${pattern} END`;
}
