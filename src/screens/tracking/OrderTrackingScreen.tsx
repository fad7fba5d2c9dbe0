import { useIsFocused } from '@react-navigation/native';
import { canTravelerCancel, isOrderActive } from '../../../core/orderStatus';
import PasskeyOfferCard from '../../auth/PasskeyOfferCard';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { convertToServerTime, useNow } from '../../connection/serverClock';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import NotificationBanner from '../../notification/NotificationBanner';
import OrderBill from '../../orders/OrderBill';
import OrderFallbackScreen from '../../orders/OrderFallbackScreen';
import { useOrder } from '../../queries/orders';
import type { RootScreenProps } from '../../types/navigation';
import PickupMapCard from '../../wayfinding/PickupMapCard';
import CancelOrderButton from './CancelOrderButton';
import EndedOrderFooter from './EndedOrderFooter';
import PickupPass from './PickupPass';
import StatusCard from './StatusCard';

export default function OrderTrackingScreen({
  navigation,
  route,
}: RootScreenProps<'OrderTracking'>) {
  const { orderId } = route.params;
  const query = useOrder(orderId, { isPolling: useIsFocused() });
  const refreshControl = usePullToRefresh(query.refetch);
  const now = useNow();
  const order = query.data;
  if (!order) {
    return <OrderFallbackScreen title="Order tracking" query={query} />;
  }

  const { name, airportCode, terminal } = order.restaurant;
  const isActive = isOrderActive(order, now);
  return (
    <Screen
      scroll
      refreshControl={refreshControl}
      header={
        <ScreenHeader
          title="Order tracking"
          subtitle={`${name} · ${airportCode} ${terminal}`}
        />
      }
      footer={!isActive && <EndedOrderFooter order={order} />}
    >
      {isActive && <PickupPass order={order} />}
      <StatusCard
        order={order}
        now={now}
        updatedAt={convertToServerTime(query.dataUpdatedAt)}
      />
      {canTravelerCancel(order.status) && (
        <CancelOrderButton orderId={orderId} />
      )}
      {isActive && (
        <>
          {order.status !== 'ready' && <NotificationBanner />}
          <PickupMapCard order={order} />
          {order.status !== 'ready' && <PasskeyOfferCard />}
        </>
      )}
      <OrderBill order={order} />
      <Button
        label="View receipt"
        icon="receipt-outline"
        variant="outline"
        onPress={() => navigation.navigate('Receipt', { orderId })}
      />
    </Screen>
  );
}
