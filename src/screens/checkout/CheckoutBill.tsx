import { useNavigation } from '@react-navigation/native';
import { formatCents } from '../../../core/money';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import type { CartSummary } from '../../hooks/useCartSummary';
import ItemizedBill from '../../orders/ItemizedBill';

function describeCharge(totalCents: number): string {
  if (totalCents === 0) {
    return 'There is nothing to pay for this order.';
  }
  const total = formatCents(totalCents);
  return `We hold ${total} now and charge it when the restaurant accepts. You can cancel until then.`;
}

export default function CheckoutBill({ cart }: { cart: CartSummary }) {
  const navigation = useNavigation();
  const { lines, note, totals, coupon } = cart;
  return (
    <>
      <ItemizedBill
        lines={lines}
        note={note}
        totals={totals}
        couponCode={coupon?.code}
      />
      <AppText variant="caption" align="center">
        {describeCharge(totals.totalCents)}
      </AppText>
      <Button
        label="Edit order"
        variant="text"
        size="small"
        onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
      />
    </>
  );
}
