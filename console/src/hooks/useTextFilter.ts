import { useMemo } from 'react';
import { createTextFilter } from '../../../core/text';
import { useIsFirstPaint } from './useIsFirstPaint';

/** The `items` that match `query`. `getText` must keep its identity between renders. */
export function useTextFilter<Item>(
  items: Item[],
  getText: (item: Item) => string,
  query: string,
): Item[] {
  // Normalizing thousands of texts would delay the first paint.
  const shouldIndex = !useIsFirstPaint() || query !== '';
  const filterItems = useMemo(
    () => (shouldIndex ? createTextFilter(items, getText) : null),
    [items, getText, shouldIndex],
  );
  return useMemo(
    () => (query && filterItems ? filterItems(query) : items),
    [items, filterItems, query],
  );
}
