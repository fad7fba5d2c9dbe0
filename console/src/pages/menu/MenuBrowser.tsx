import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import type { MenuItem } from '../../../../core/api/menus';
import { groupByCategory } from '../../../../core/menuCategories';
import EmptyState from '../../components/EmptyState';
import IncrementalList from '../../components/IncrementalList';
import SearchField from '../../components/SearchField';
import Stack from '../../components/Stack';
import { useTextFilter } from '../../hooks/useTextFilter';
import CategoryFilter from './CategoryFilter';
import CategoryHeader from './CategoryHeader';
import type { ItemDialogTarget } from './item/ItemDialog';
import ItemRow from './ItemRow';
import styles from './Menu.module.css';

const PAGE_SIZE = 7;

function getItemName(item: MenuItem): string {
  return item.name;
}

interface MenuBrowserProps {
  items: MenuItem[];
  canEdit: boolean;
  onOpenItem: (target: ItemDialogTarget) => void;
}

function MenuBrowser({ items, canEdit, onOpenItem }: MenuBrowserProps) {
  const [searchText, setSearchText] = useState('');
  const [selectedName, setSelectedName] = useState<string>();
  const query = useDeferredValue(searchText.trim());
  const categories = useMemo(() => groupByCategory(items), [items]);
  // A search covers the whole menu.
  const selectedCategory = query
    ? undefined
    : categories.find(({ name }) => name === selectedName);
  const matchingItems = useTextFilter(items, getItemName, query);
  const selectCategory = useCallback((name: string | undefined) => {
    setSelectedName(name);
    setSearchText('');
  }, []);

  function renderFilter(name: string | undefined, itemCount: number) {
    return (
      <CategoryFilter
        key={name}
        name={name}
        itemCount={itemCount}
        isSelected={name === selectedCategory?.name}
        onSelect={selectCategory}
      />
    );
  }

  function renderSection(name: string, visibleItems: MenuItem[]) {
    const index = categories.findIndex(category => category.name === name);
    const itemCount = categories[index]?.items.length ?? 0;
    return (
      <section key={name} aria-label={name} className={styles.section}>
        <CategoryHeader
          name={name}
          itemCount={itemCount}
          index={index}
          categoryCount={categories.length}
          canEdit={canEdit}
          onAddItem={() => onOpenItem({ category: name })}
        />
        <ul>
          {visibleItems.map((item, itemIndex) => (
            <ItemRow
              key={item.id}
              item={item}
              index={itemIndex}
              categoryItemCount={itemCount}
              canEdit={canEdit}
              canMove={canEdit && !query}
              onOpenItem={onOpenItem}
            />
          ))}
        </ul>
      </section>
    );
  }

  return (
    <div className={styles.browser}>
      <div className={styles.sidebar}>
        <SearchField
          label="Find an item"
          value={searchText}
          onValueChange={setSearchText}
        />
        <div role="group" aria-label="Categories" className={styles.filters}>
          {renderFilter(undefined, items.length)}
          {categories.map(category =>
            renderFilter(category.name, category.items.length),
          )}
        </div>
      </div>
      <Stack>
        <IncrementalList
          key={selectedCategory?.name ?? query}
          items={selectedCategory?.items ?? matchingItems}
          pageSize={PAGE_SIZE}
        >
          {visibleItems =>
            groupByCategory(visibleItems).map(category =>
              renderSection(category.name, category.items),
            )
          }
        </IncrementalList>
        {matchingItems.length === 0 && (
          <EmptyState
            icon={IoSearchOutline}
            title="No items match"
            hint="Check the spelling, or try a shorter word."
          />
        )}
      </Stack>
    </div>
  );
}

export default memo(MenuBrowser);
