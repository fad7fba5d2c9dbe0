import { useMemo } from 'react';
import type { Restaurant } from '../../core/api/restaurants';
import {
  assessFlightFit,
  findEarliestPickup,
  type Verdict,
} from '../../core/wayfinding/walkToGate';
import Badge from '../components/Badge';
import type { IconName } from '../components/Icon';
import { useNow } from '../connection/serverClock';
import { useFlightStore } from '../store/flightStore';
import type { Tone } from '../theme';
import { describeWalk } from './flightText';
import { useFlightWalk } from './useFlight';

const VERDICT_STYLES: Record<
  Verdict,
  { word: string; tone: Tone; icon: IconName }
> = {
  comfortable: { word: 'Comfortable', tone: 'success', icon: 'walk' },
  tight: { word: 'Tight', tone: 'warning', icon: 'warning-outline' },
  too_late: { word: 'Too late', tone: 'error', icon: 'close-circle-outline' },
};

interface WalkBadgeProps {
  restaurant: Restaurant;
}

function VerdictBadge({ restaurant }: WalkBadgeProps) {
  const trip = useFlightWalk(restaurant);
  const now = useNow();
  const pickupAt = useMemo(
    () => findEarliestPickup(restaurant, now),
    [restaurant, now],
  );
  if (!trip) {
    return null;
  }
  const walkText = describeWalk(trip.walk, trip.flight);
  const verdict =
    pickupAt === null || !restaurant.acceptingOrders
      ? null
      : assessFlightFit(trip.walk, pickupAt, trip.flight.boardingAt).verdict;
  if (!verdict) {
    return (
      <Badge
        icon={trip.walk.route ? 'walk' : 'airplane-outline'}
        label={walkText ?? 'Your terminal'}
      />
    );
  }
  const { word, tone, icon } = VERDICT_STYLES[verdict];
  return (
    <Badge
      tone={tone}
      icon={icon}
      label={walkText ? `${word} · ${walkText}` : `${word} for your flight`}
    />
  );
}

/** The walk to the traveler's gate, and whether an order placed now fits before boarding. */
export default function WalkBadge({ restaurant }: WalkBadgeProps) {
  // Without a flight, a list's cards start no query or timer.
  const hasFlight = useFlightStore(state =>
    Boolean(state.flightsByAirportId[restaurant.airportId]),
  );
  return hasFlight ? <VerdictBadge restaurant={restaurant} /> : null;
}
