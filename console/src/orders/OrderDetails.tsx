import type { Order } from '../../../core/api/orders';
import { formatCents } from '../../../core/money';
import { ORDER_STATUS_LABELS } from '../../../core/orderStatus';
import {
  PAYMENT_STATE_LABELS,
  PAYMENT_TYPE_LABELS,
} from '../../../core/paymentSummary';
import { formatDayAndTime } from '../../../core/time';
import DetailList from '../components/DetailList';
import Stack from '../components/Stack';
import styles from './OrderDialog.module.css';
import OrderLines from './OrderLines';

function SummaryRow({ label, value }: { label: string; value: string }) {
  return (
    <div className={styles.summaryRow}>
      <dt>{label}</dt>
      <dd>{value}</dd>
    </div>
  );
}

function describePayment({ type, state }: Order['payment']): string {
  return state === 'not_required'
    ? PAYMENT_STATE_LABELS[state]
    : `${PAYMENT_STATE_LABELS[state]} · ${PAYMENT_TYPE_LABELS[type]}`;
}

export default function OrderDetails({ order }: { order: Order }) {
  const { timezone } = order.restaurant;
  const pickupLabel =
    order.pickupType === 'asap' ? 'ASAP pickup' : 'Scheduled pickup';
  return (
    <div className={styles.details}>
      <Stack>
        <OrderLines order={order} hasPrices />
        <dl className={styles.bill}>
          <SummaryRow
            label="Subtotal"
            value={formatCents(order.subtotalCents)}
          />
          {order.couponCode && (
            <SummaryRow
              label={`Discount (${order.couponCode})`}
              value={formatCents(-order.discountCents)}
            />
          )}
          <SummaryRow label="Tax" value={formatCents(order.taxCents)} />
          <SummaryRow label="Total" value={formatCents(order.totalCents)} />
        </dl>
      </Stack>
      <div className={styles.sidebar}>
        <DetailList
          details={{
            [pickupLabel]: formatDayAndTime(order.pickupAt, timezone),
            'Now expected':
              order.readyEstimateAt !== order.pickupAt &&
              formatDayAndTime(order.readyEstimateAt, timezone),
            Traveler: [order.customerName, order.customerPhone]
              .filter(Boolean)
              .join(' · '),
            Payment: describePayment(order.payment),
          }}
        />
        <dl className={styles.timeline}>
          {order.statusHistory.map(({ status, at }) => (
            <SummaryRow
              key={status}
              label={ORDER_STATUS_LABELS[status]}
              value={formatDayAndTime(at, timezone)}
            />
          ))}
        </dl>
      </div>
    </div>
  );
}
