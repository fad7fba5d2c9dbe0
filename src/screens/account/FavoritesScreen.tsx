import { Fragment } from 'react';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import RestaurantCard from '../../components/RestaurantCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import SkeletonList from '../../components/SkeletonList';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { returnToHome } from '../../navigation/navigationRef';
import { useFavorites } from '../../queries/favorites';
import AccountGuard from './AccountGuard';

function FavoriteList() {
  const query = useFavorites();
  useRefetchOnFocus(query.refetch);
  const favorites = query.data;
  if (!favorites) {
    return (
      <QueryFallback query={query} placeholder={<SkeletonList hasCovers />} />
    );
  }

  const airportCodes = [
    ...new Set(favorites.map(({ airportCode }) => airportCode)),
  ];
  return (
    <ScrollContent>
      {favorites.length === 0 && (
        <EmptyState
          icon="heart-outline"
          title="No favorites yet"
          message="Tap the heart on a restaurant to keep it here."
          action={{ label: 'Browse restaurants', onPress: returnToHome }}
        />
      )}
      {airportCodes.map(airportCode => (
        <Fragment key={airportCode}>
          <SectionTitle title={`At ${airportCode}`} />
          {favorites
            .filter(restaurant => restaurant.airportCode === airportCode)
            .map(restaurant => (
              <RestaurantCard key={restaurant.id} restaurant={restaurant} />
            ))}
        </Fragment>
      ))}
    </ScrollContent>
  );
}

export default function FavoritesScreen() {
  return (
    <Screen header={<ScreenHeader title="Favorites" />}>
      <AccountGuard>{() => <FavoriteList />}</AccountGuard>
    </Screen>
  );
}
