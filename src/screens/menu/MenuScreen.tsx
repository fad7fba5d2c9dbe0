import { useEffect } from 'react';
import { ApiError } from '../../api/ApiError';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAirportSync } from '../../hooks/useAirportSync';
import { useMenu } from '../../queries/catalog';
import type { RootScreenProps } from '../../types/navigation';
import { returnToHome } from '../../navigation/navigationRef';
import MenuContent from './MenuContent';

/** A link with a malformed id is refused with 400, and one with an unknown id with 404. */
function isUnknownRestaurant(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 400 || error.status === 404)
  );
}

export default function MenuScreen({
  navigation,
  route,
}: RootScreenProps<'Menu'>) {
  const { restaurantId, itemId } = route.params;
  const menuQuery = useMenu(restaurantId);
  const menu = menuQuery.data;
  const title = menu?.restaurant.name;
  // After a first visit through a menu link, Back leads to that airport's Home.
  useAirportSync(menu?.restaurant.airportId);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (menu) {
    return (
      <MenuContent
        key={`${restaurantId}/${itemId}`}
        menu={menu}
        initialItemId={itemId}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Menu" />}>
      {isUnknownRestaurant(menuQuery.error) ? (
        <EmptyState
          icon="storefront-outline"
          title="We can't find that restaurant"
          message="The link may be incomplete or out of date."
          action={{ label: 'Browse restaurants', onPress: returnToHome }}
        />
      ) : (
        <QueryFallback query={menuQuery} />
      )}
    </Screen>
  );
}
