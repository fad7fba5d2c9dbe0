import { useDeferredValue, useMemo, useState } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import type { MenuItem } from '../../../../core/api/menus';
import { createTextFilter } from '../../../../core/text';
import { useMenu } from '../../api/menu';
import CheckboxField from '../../components/CheckboxField';
import Dialog from '../../components/Dialog';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import SearchField from '../../components/SearchField';
import styles from './SoldOut.module.css';
import SoldOutRow from './SoldOutRow';

const MAX_VISIBLE_ITEMS = 60;

function listItemAndOptions(item: MenuItem) {
  return [item, ...item.modifierGroups.flatMap(group => group.options)];
}

function getSearchText(item: MenuItem): string {
  const names = listItemAndOptions(item).map(({ name }) => name);
  return [item.category, ...names].join(' ');
}

function filterItems(
  items: MenuItem[],
  query: string,
  isSoldOutOnly: boolean,
): MenuItem[] {
  const filterByText = createTextFilter(items, getSearchText);
  return filterByText(query).filter(
    item =>
      !isSoldOutOnly || listItemAndOptions(item).some(({ soldOut }) => soldOut),
  );
}

interface SoldOutDialogProps {
  restaurantId: string;
  onClose: () => void;
}

export default function SoldOutDialog({
  restaurantId,
  onClose,
}: SoldOutDialogProps) {
  const menuQuery = useMenu(restaurantId);
  const [searchText, setSearchText] = useState('');
  const [isSoldOutOnly, setIsSoldOutOnly] = useState(false);
  const query = useDeferredValue(searchText);
  const items = useMemo(
    () => filterItems(menuQuery.data?.items ?? [], query, isSoldOutOnly),
    [menuQuery.data, query, isSoldOutOnly],
  );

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
              <ul>
                {items.slice(0, MAX_VISIBLE_ITEMS).map(item => (
                  <SoldOutRow key={item.id} item={item} />
                ))}
              </ul>
            ) : (
              <EmptyState
                icon={IoSearchOutline}
                title="No items match"
                hint="Change the search or the filter."
              />
            )
          }
        </QueryState>
        {items.length > MAX_VISIBLE_ITEMS && (
          <Notice tone="info">
            Showing {MAX_VISIBLE_ITEMS} of {items.length} items. Search to find
            the others.
          </Notice>
        )}
      </div>
    </Dialog>
  );
}
