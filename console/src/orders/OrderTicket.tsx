import type { Order } from '../../../core/api/orders';
import { formatCents } from '../../../core/money';
import { ORDER_STATUS_LABELS } from '../../../core/orderStatus';
import { PAYMENT_STATE_LABELS } from '../../../core/paymentSummary';
import { formatDayAndTime } from '../../../core/time';
import PrintArea from '../components/PrintArea';
import styles from './OrderDialog.module.css';
import OrderLines from './OrderLines';

/** Sized for 80 mm receipt paper. */
export default function OrderTicket({ order }: { order: Order }) {
  const { name, timezone } = order.restaurant;
  return (
    <PrintArea>
      <section aria-label="Ticket" className={styles.ticket}>
        <div className={styles.ticketHeading}>
          <p>Preboard · {name}</p>
          <p className={styles.ticketCode}>{order.pickupCode}</p>
          <p>{order.customerName}</p>
          <strong>Pickup {formatDayAndTime(order.pickupAt, timezone)}</strong>
        </div>
        <OrderLines order={order} />
        <p className={styles.ticketHeading}>
          {ORDER_STATUS_LABELS[order.status]} · {formatCents(order.totalCents)}{' '}
          · {PAYMENT_STATE_LABELS[order.payment.state]}
        </p>
      </section>
    </PrintArea>
  );
}
