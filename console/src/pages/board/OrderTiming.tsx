import type { Order } from '../../../../core/api/orders';
import {
  formatClockTime,
  formatDayAndTime,
  formatTime,
  HOUR_MS,
  MINUTE_MS,
} from '../../../../core/time';
import Badge from '../../components/Badge';
import { useClock } from '../../hooks/useClock';
import {
  type BoardColumnName,
  getStartTime,
  isAwaitingAnswer,
} from '../../kitchen/boardColumns';
import styles from './OrderCard.module.css';

const URGENT_SECONDS = 180;

function AcceptCountdown({ order }: { order: Order }) {
  const secondsLeft = useClock(now =>
    Math.max(0, Math.floor((Date.parse(order.acceptDeadlineAt) - now) / 1000)),
  );
  // The deadline of an order placed after closing can be days away.
  if (secondsLeft * 1000 >= HOUR_MS) {
    return <Badge tone="brand">Accept by opening</Badge>;
  }
  const seconds = String(secondsLeft % 60).padStart(2, '0');
  return (
    <Badge tone={secondsLeft <= URGENT_SECONDS ? 'error' : 'brand'}>
      <span role="timer" className={styles.countdown}>
        {Math.floor(secondsLeft / 60)}:{seconds} left
      </span>
    </Badge>
  );
}

function PreparationBadge({ order }: { order: Order }) {
  const minutesLeft = useClock(now =>
    Math.round((Date.parse(order.readyEstimateAt) - now) / MINUTE_MS),
  );
  if (minutesLeft < 0) {
    return <Badge tone="error">{-minutesLeft} min late</Badge>;
  }
  if (order.status === 'accepted') {
    return <Badge tone="warning">Start now</Badge>;
  }
  return (
    <Badge>{minutesLeft > 0 ? `${minutesLeft} min left` : 'Due now'}</Badge>
  );
}

export function UrgencyBadge({
  order,
  column,
}: {
  order: Order;
  column: BoardColumnName;
}) {
  switch (column) {
    case 'new':
      return isAwaitingAnswer(order) ? (
        <AcceptCountdown order={order} />
      ) : (
        <Badge tone="info">Confirming payment</Badge>
      );
    case 'scheduled':
      return (
        <Badge tone="info">
          Start{' '}
          {formatClockTime(getStartTime(order), order.restaurant.timezone)}
        </Badge>
      );
    case 'preparing':
      return <PreparationBadge order={order} />;
    case 'ready':
      return <Badge tone="success">Paid</Badge>;
  }
}

/** A scheduled order always shows its date, so that tomorrow's is not cooked today. */
export function DueTime({ order }: { order: Order }) {
  const { timezone } = order.restaurant;
  return (
    <p
      className={styles.dueTime}
      data-scheduled={order.pickupType === 'scheduled'}
    >
      {order.pickupType === 'asap'
        ? `ASAP · ${formatTime(order.readyEstimateAt, timezone)}`
        : formatDayAndTime(order.readyEstimateAt, timezone)}
    </p>
  );
}
