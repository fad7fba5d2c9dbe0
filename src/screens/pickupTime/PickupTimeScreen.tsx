import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useMenu } from '../../queries/catalog';
import { setCartPickupAt, useCartStore } from '../../store/cartStore';
import type { RootScreenProps } from '../../types/navigation';
import PickupTimeForm from './PickupTimeForm';
import RescheduleForm from './RescheduleForm';

const TITLE = 'Pickup time';

export default function PickupTimeScreen({
  navigation,
  route,
}: RootScreenProps<'PickupTime'>) {
  const { restaurantId, orderId } = route.params;
  const menuQuery = useMenu(restaurantId);
  const cartPickupAt = useCartStore(state => state.pickupAt);
  // The cart's copy serves offline once the menu has left the cache.
  const cartRestaurant = useCartStore(state =>
    state.restaurant?.id === restaurantId ? state.restaurant : null,
  );
  const restaurant = menuQuery.data?.restaurant ?? cartRestaurant;

  function savePickupTime(pickupAt: string | null) {
    setCartPickupAt(pickupAt);
    navigation.goBack();
  }

  if (!restaurant) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <QueryFallback query={menuQuery} />
      </Screen>
    );
  }
  if (orderId) {
    return <RescheduleForm restaurant={restaurant} orderId={orderId} />;
  }
  return (
    <PickupTimeForm
      title={TITLE}
      restaurant={restaurant}
      initialPickupAt={cartPickupAt}
      onConfirm={savePickupTime}
      onSelectAsap={() => savePickupTime(null)}
    />
  );
}
