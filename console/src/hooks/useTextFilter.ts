import { useDeferredValue, useMemo } from 'react';
import { createTextFilter } from '../../../core/text';

/** The `items` that match `query`. `getText` must keep its identity between renders. */
export function useTextFilter<Item>(
  items: Item[],
  getText: (item: Item) => string,
  query: string,
): Item[] {
  // Normalizing thousands of texts would delay the first paint.
  const shouldIndex = useDeferredValue(true, false) || query !== '';
  const filterItems = useMemo(
    () => (shouldIndex ? createTextFilter(items, getText) : null),
    [items, getText, shouldIndex],
  );
  return useMemo(
    () => (query && filterItems ? filterItems(query) : items),
    [items, filterItems, query],
  );
}
