import { searchOutline } from 'ionicons/icons';
import { useDeferredValue, useMemo, useState } from 'react';
import type { MenuItem } from '../../../../core/api/menus';
import { matchesQuery } from '../../../../core/text';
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

function filterItems(
  items: MenuItem[],
  query: string,
  isSoldOutOnly: boolean,
): MenuItem[] {
  return items.filter(item => {
    const parts = [
      item,
      ...item.modifierGroups.flatMap(group => group.options),
    ];
    const names = [item.category, ...parts.map(part => part.name)].join(' ');
    return (
      (!isSoldOutOnly || parts.some(part => part.soldOut)) &&
      matchesQuery(names, query)
    );
  });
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
                icon={searchOutline}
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
