import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SignInGuard from '../../components/SignInGuard';
import OrderList from './OrderList';

export default function OrdersScreen() {
  return (
    <Screen header={<ScreenHeader title="Orders" showBack={false} />}>
      <SignInGuard
        icon="receipt-outline"
        title="No orders yet"
        message="Sign in to follow your orders, get receipts and order again in a tap."
      >
        <OrderList />
      </SignInGuard>
    </Screen>
  );
}
