interface MenuCategory<Item> {
  name: string;
  items: Item[];
}

/** Categories are in the order of their first item. */
export function groupByCategory<Item extends { category: string }>(
  items: readonly Item[],
): MenuCategory<Item>[] {
  const categories = new Map<string, MenuCategory<Item>>();
  for (const item of items) {
    const category = categories.get(item.category) ?? {
      name: item.category,
      items: [],
    };
    category.items.push(item);
    categories.set(item.category, category);
  }
  return [...categories.values()];
}
