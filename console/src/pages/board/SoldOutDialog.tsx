import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import type { MenuItem } from '../../../../core/api/menus';
import { getMenuQuery } from '../../api/menu';
import CheckboxField from '../../components/CheckboxField';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import IncrementalList from '../../components/IncrementalList';
import QueryState from '../../components/QueryState';
import SearchField from '../../components/SearchField';
import { useTextFilter } from '../../hooks/useTextFilter';
import styles from './SoldOut.module.css';
import SoldOutRow from './SoldOutRow';

const PAGE_SIZE = 4;

function listItemAndOptions(item: MenuItem) {
  return [item, ...item.modifierGroups.flatMap(group => group.options)];
}

function getSearchText(item: MenuItem): string {
  const names = listItemAndOptions(item).map(({ name }) => name);
  return [item.category, ...names].join(' ');
}

function hasSoldOutEntry(item: MenuItem): boolean {
  return listItemAndOptions(item).some(({ soldOut }) => soldOut);
}

interface SoldOutDialogProps {
  restaurantId: string;
  onClose: () => void;
}

export default function SoldOutDialog({
  restaurantId,
  onClose,
}: SoldOutDialogProps) {
  const menuQuery = useQuery(getMenuQuery(restaurantId));
  const [searchText, setSearchText] = useState('');
  const [isSoldOutOnly, setIsSoldOutOnly] = useState(false);
  const query = useDeferredValue(searchText);
  const matchingItems = useTextFilter(
    menuQuery.data?.items ?? [],
    getSearchText,
    query,
  );
  const items = isSoldOutOnly
    ? matchingItems.filter(hasSoldOutEntry)
    : matchingItems;

  return (
    <Dialog
      title="What is sold out?"
      description="Switch an item off, or tap one of its options. Travelers see it at once."
      onClose={onClose}
    >
      <div className={styles.filters}>
        <SearchField
          label="Search items and options"
          value={searchText}
          onValueChange={setSearchText}
        />
        <CheckboxField
          label="Sold out only"
          checked={isSoldOutOnly}
          onChange={event => setIsSoldOutOnly(event.target.checked)}
        />
      </div>
      <div className={styles.results}>
        <QueryState query={menuQuery}>
          {() =>
            items.length > 0 ? (
              <IncrementalList key={query} items={items} pageSize={PAGE_SIZE}>
                {visibleItems => (
                  <ul>
                    {visibleItems.map(item => (
                      <SoldOutRow key={item.id} item={item} />
                    ))}
                  </ul>
                )}
              </IncrementalList>
            ) : (
              <EmptyState
                icon={IoSearchOutline}
                title="No items match"
                hint="Change the search or the filter."
              />
            )
          }
        </QueryState>
      </div>
    </Dialog>
  );
}
