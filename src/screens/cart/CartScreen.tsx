import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useCartSummary } from '../../hooks/useCartSummary';
import { useCartStore } from '../../store/cartStore';
import CartContent from './CartContent';
import EmptyCart from './EmptyCart';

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
      <EmptyCart />
    </Screen>
  );
}
