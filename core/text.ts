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

/**
 * Returns a function that lists the items whose text contains every word of a
 * query, ignoring case, accents and apostrophes. Each text is normalized once.
 */
export function createTextFilter<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  const entries = items.map(item => ({
    item,
    text: normalizeForSearch(getText(item)),
  }));
  return query => {
    const words = normalizeForSearch(query).split(/\s+/);
    return entries
      .filter(({ text }) => words.every(word => text.includes(word)))
      .map(({ item }) => item);
  };
}
