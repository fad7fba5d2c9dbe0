/** Such as "1 item" or "2 items". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Lower-cases `text` and removes its accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

function normalizeForSearch(text: string): string {
  return foldText(text).replace(/['’.,]/g, '');
}

/** True if `text` contains every word of `query`, ignoring case, accents and apostrophes. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
