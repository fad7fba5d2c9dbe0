import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { airportsQuery } from '../../api/airports';
import Page from '../../components/Page';
import SearchField from '../../components/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import AddRestaurantButton from './AddRestaurantButton';
import RestaurantList from './RestaurantList';

export default function RestaurantsPage() {
  const airports = useQuery(airportsQuery).data ?? [];
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText);

  return (
    <Page
      title="Restaurants"
      description="Every partner restaurant, at every airport."
      actions={
        airports.length > 0 && <AddRestaurantButton airports={airports} />
      }
    >
      <SearchField
        label="Search by name, airport or terminal"
        value={searchText}
        onValueChange={setSearchText}
      />
      <RestaurantList query={query} />
    </Page>
  );
}
