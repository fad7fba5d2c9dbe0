import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useCartSummary } from '../../hooks/useCartSummary';
import { returnToHome } from '../../navigation/navigationRef';
import { useCartStore } from '../../store/cartStore';
import CartContent from './CartContent';

export default function CartScreen() {
  const cart = useCartSummary();
  const coupon = useCartStore(state => state.coupon);
  if (cart) {
    return <CartContent cart={cart} />;
  }
  return (
    <Screen scroll header={<ScreenHeader title="Your cart" />}>
      {coupon && (
        <Notice
          tone="success"
          icon="pricetag"
          message={`${coupon.code} is saved for your next order.`}
        />
      )}
      <EmptyState
        icon="bag-handle-outline"
        title="Your cart is empty"
        message="Add something from a menu and it will show up here."
        action={{ label: 'Browse restaurants', onPress: returnToHome }}
      />
    </Screen>
  );
}
