import { useEffect } from 'react';
import { isUnknownIdError } from '../../api/ApiError';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useAirportSync } from '../../hooks/useAirportSync';
import { useMenu } from '../../queries/catalog';
import type { RootScreenProps } from '../../types/navigation';
import { returnToHome } from '../../navigation/navigationRef';
import MenuContent from './MenuContent';
import MenuSkeleton from './MenuSkeleton';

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
  if (!menuQuery.error) {
    return <MenuSkeleton />;
  }
  return (
    <Screen header={<ScreenHeader title="Menu" />}>
      {isUnknownIdError(menuQuery.error) ? (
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
