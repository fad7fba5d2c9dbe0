import type { Restaurant } from '../../core/api/restaurants';
import { findEarliestPickup } from '../../core/wayfinding/walkToGate';
import Notice from '../components/Notice';
import { useNow } from '../connection/serverClock';
import { listFlightWarnings } from './flightText';
import { useFlightWalk } from './useFlight';

interface CheckoutFlightWarningProps {
  restaurant: Restaurant;
  /** Null for ASAP. */
  pickupAt: string | null;
}

export default function CheckoutFlightWarning({
  restaurant,
  pickupAt: scheduledAt,
}: CheckoutFlightWarningProps) {
  const trip = useFlightWalk(restaurant);
  const now = useNow();
  const pickupAt = scheduledAt
    ? Date.parse(scheduledAt)
    : findEarliestPickup(restaurant, now);
  if (!trip || pickupAt === null) {
    return null;
  }
  return listFlightWarnings({
    ...trip,
    counter: restaurant,
    pickupAt,
    now,
  }).map(warning => <Notice key={warning.title} {...warning} />);
}
