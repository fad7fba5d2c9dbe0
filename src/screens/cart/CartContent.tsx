import { useNavigation } from '@react-navigation/native';
import { MAX_ORDER_NOTE_LENGTH } from '../../../core/limits';
import BillCard from '../../components/BillCard';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextField from '../../components/TextField';
import type { CartSummary } from '../../hooks/useCartSummary';
import { usePickupOptions } from '../../hooks/usePickupOptions';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import {
  setCartNote,
  setCartNotice,
  useCartStore,
} from '../../store/cartStore';
import CheckoutFlightWarning from '../../wayfinding/CheckoutFlightWarning';
import CartFooter from './CartFooter';
import CartLines from './CartLines';
import CouponCard from './CouponCard';
import PickupCard from './PickupCard';

export default function CartContent({ cart }: { cart: CartSummary }) {
  const navigation = useNavigation();
  const { restaurant } = cart;
  const notice = useCartStore(state => state.notice);
  const pickupOptions = usePickupOptions(restaurant);
  const refreshControl = usePullToRefresh(cart.menuQuery.refetch);
  const pickup = cart.pickupAt === null ? pickupOptions.asap : cart.pickup;

  function openPickupTime() {
    navigation.navigate('PickupTime', { restaurantId: restaurant.id });
  }

  function openMenu() {
    navigation.navigate('Menu', { restaurantId: restaurant.id }, { pop: true });
  }

  return (
    <Screen
      scroll
      refreshControl={refreshControl}
      header={
        <ScreenHeader
          title="Your cart"
          subtitle={`${restaurant.name} · ${restaurant.airportCode}`}
        />
      }
      footer={
        <CartFooter
          cart={cart}
          needsPickupTime={!pickup.ok}
          onSchedule={openPickupTime}
        />
      }
    >
      {notice ? (
        <Notice
          tone="warning"
          message={notice}
          action={{ label: 'Dismiss', onPress: () => setCartNotice(null) }}
        />
      ) : null}
      <CheckoutFlightWarning restaurant={restaurant} pickupAt={cart.pickupAt} />
      <Card>
        <CartLines lines={cart.lines} />
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label="Add more items"
          onPress={openMenu}
        />
      </Card>
      <PickupCard
        cart={cart}
        options={pickupOptions}
        onSchedule={openPickupTime}
      />
      <Card>
        <TextField
          multiline
          label="Order note"
          placeholder="Anything to tell the kitchen?"
          maxLength={MAX_ORDER_NOTE_LENGTH}
          value={cart.note}
          onChangeText={setCartNote}
        />
      </Card>
      <CouponCard cart={cart} />
      <BillCard totals={cart.totals} couponCode={cart.coupon?.code} />
    </Screen>
  );
}
