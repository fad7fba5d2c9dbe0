import type { Order } from '../../core/api/orders';
import {
  describePaymentMethod,
  describePaymentState,
} from '../../core/paymentSummary';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import { PAYMENT_TYPE_ICONS } from '../components/paymentIcons';
import ItemizedBill from './ItemizedBill';

/** An order's lines, notes, amounts and payment, as at purchase. */
export default function OrderBill({ order }: { order: Order }) {
  return (
    <>
      <ItemizedBill
        lines={order.lines}
        note={order.note}
        totals={order}
        couponCode={order.couponCode}
      />
      <Card>
        <ListRow
          icon={PAYMENT_TYPE_ICONS[order.payment.type]}
          title={describePaymentMethod(order.payment)}
          subtitle={describePaymentState(order)}
        />
      </Card>
    </>
  );
}
