import type { Order } from '../../core/api/orders';
import { isOrderActive } from '../../core/orderStatus';
import { formatTimeOrDayAndTime, MINUTE_MS } from '../../core/time';
import Notice from '../components/Notice';
import { useNow } from '../connection/serverClock';
import { listFlightWarnings } from './flightText';
import { useFlightWalk } from './useFlight';

/** When to leave the gate for the counter, and the counter for the gate. */
export default function StartWalkingHint({ order }: { order: Order }) {
  const counter = order.restaurant;
  const trip = useFlightWalk(counter);
  const now = useNow();
  if (!trip || !isOrderActive(order, now)) {
    return null;
  }
  const { walk, flight } = trip;
  const pickupAt =
    order.status === 'ready'
      ? now
      : Math.max(now, Date.parse(order.readyEstimateAt));
  const [warning] = listFlightWarnings({
    walk,
    flight,
    counter,
    pickupAt,
    now,
  });
  if (!walk.route || walk.passesSecurity || warning?.tone === 'error') {
    return warning ? <Notice {...warning} /> : null;
  }

  const { minutes } = walk.route;
  const startAt = pickupAt - minutes * MINUTE_MS;
  const startTime = formatTimeOrDayAndTime(startAt, counter.timezone, now);
  const returnTime = formatTimeOrDayAndTime(
    flight.boardingAt - minutes * MINUTE_MS,
    counter.timezone,
    now,
  );
  return (
    <Notice
      icon="walk"
      tone={startAt <= now ? 'brand' : 'info'}
      title={
        startAt <= now ? 'Start walking now' : `Start walking at ${startTime}`
      }
      message={`The counter is about ${minutes} min from gate ${flight.gate}. Head back by ${returnTime} to be there for boarding.`}
    />
  );
}
