import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoChevronForward, IoSearchOutline } from 'react-icons/io5';
import type { RestaurantSummary } from '../../../core/api/staff';
import { getRestaurantSearchQuery } from '../api/restaurants';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import Dialog from './Dialog';
import EmptyState from './EmptyState';
import Icon from './Icon';
import PagedList from './PagedList';
import RestaurantLabel from './RestaurantLabel';
import styles from './RestaurantPicker.module.css';
import SearchField from './SearchField';

interface RestaurantPickerDialogProps {
  title: string;
  onSelect: (restaurant: RestaurantSummary) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

export default function RestaurantPickerDialog({
  title,
  onSelect,
  onClose,
}: RestaurantPickerDialogProps) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText);
  const restaurantsQuery = useInfiniteQuery(
    getRestaurantSearchQuery({ query }),
  );

  function selectRestaurant(restaurant: RestaurantSummary) {
    onSelect(restaurant);
    onClose();
  }

  return (
    <Dialog title={title} size="small" onClose={onClose}>
      <SearchField
        label="Search by name, airport or terminal"
        value={searchText}
        onValueChange={setSearchText}
      />
      <div className={styles.results}>
        <PagedList
          query={restaurantsQuery}
          emptyState={
            <EmptyState
              icon={IoSearchOutline}
              title="No restaurants match"
              hint="Try part of the name, or an airport code."
            />
          }
        >
          {restaurants => (
            <ul>
              {restaurants.map(restaurant => (
                <li key={restaurant.id}>
                  <button
                    type="button"
                    className={styles.option}
                    onClick={() => selectRestaurant(restaurant)}
                  >
                    <RestaurantLabel restaurant={restaurant} />
                    <Icon icon={IoChevronForward} size={16} />
                  </button>
                </li>
              ))}
            </ul>
          )}
        </PagedList>
      </div>
    </Dialog>
  );
}
