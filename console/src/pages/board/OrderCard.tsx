import { memo } from 'react';
import type { Order } from '../../../../core/api/orders';
import Button from '../../components/Button';
import {
  type BoardColumnName,
  isAwaitingAnswer,
} from '../../kitchen/boardColumns';
import AdvanceButton from '../../orders/AdvanceButton';
import DelayButton from '../../orders/DelayButton';
import OrderLines from '../../orders/OrderLines';
import { transferCardFocus } from './cardFocus';
import styles from './OrderCard.module.css';
import { DueTime, UrgencyBadge } from './OrderTiming';

const QUICK_DELAY_MINUTES = 5;

export interface OrderSelection {
  order: Order;
  intent: 'view' | 'reject' | 'handOver';
}

interface OrderCardProps {
  order: Order;
  column: BoardColumnName;
  onSelect: (selection: OrderSelection) => void;
}

function CardActions({ order, column, onSelect }: OrderCardProps) {
  switch (column) {
    case 'new':
      // The buttons stay during the capture, so the card keeps its height and the focus.
      return (
        <>
          <Button
            disabled={!isAwaitingAnswer(order)}
            onClick={() => onSelect({ order, intent: 'reject' })}
          >
            Reject
          </Button>
          <AdvanceButton
            order={order}
            status="accepted"
            isLoading={!isAwaitingAnswer(order)}
          />
        </>
      );
    case 'scheduled':
      return null;
    case 'preparing':
      return (
        <>
          <DelayButton order={order} minutes={QUICK_DELAY_MINUTES} />
          {order.status === 'accepted' ? (
            <AdvanceButton order={order} status="preparing" variant="tinted" />
          ) : (
            <AdvanceButton order={order} status="ready" />
          )}
        </>
      );
    case 'ready':
      return (
        <AdvanceButton order={order} status="collected" variant="secondary" />
      );
  }
}

function transferFocusOnRemoval(card: HTMLElement) {
  return () => transferCardFocus(card);
}

function OrderCard({ order, column, onSelect }: OrderCardProps) {
  return (
    <article
      ref={transferFocusOnRemoval}
      aria-label={`Order ${order.pickupCode}`}
      className={styles.card}
      data-column={column}
    >
      <div>
        <div className={styles.header}>
          <h3>
            <button
              type="button"
              aria-label={`${order.pickupCode} details`}
              className={styles.pickupCode}
              onClick={() => onSelect({ order, intent: 'view' })}
            >
              {order.pickupCode}
            </button>
          </h3>
          <UrgencyBadge order={order} column={column} />
        </div>
        {order.customerName && (
          <p className={styles.customerName}>{order.customerName}</p>
        )}
        <DueTime order={order} />
      </div>
      <OrderLines order={order} />
      <div className={styles.actions}>
        <CardActions order={order} column={column} onSelect={onSelect} />
      </div>
    </article>
  );
}

export default memo(OrderCard);
