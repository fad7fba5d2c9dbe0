import { useCallback } from 'react';
import type { Restaurant } from '../../core/api/restaurants';
import type { Instant } from '../../core/time';
import { assessFlightFit } from '../../core/wayfinding/walkToGate';
import { useFlightWalk } from './useFlight';

/** Returns a test of whether a pickup leaves too little time to reach the gate. It is always false without a flight. */
export function useIsPickupTooLate(
  restaurant: Restaurant | undefined,
): (pickupAt: Instant) => boolean {
  const trip = useFlightWalk(restaurant);
  return useCallback(
    pickupAt =>
      trip !== null &&
      assessFlightFit(
        trip.walk,
        new Date(pickupAt).getTime(),
        trip.flight.boardingAt,
      ).verdict === 'too_late',
    [trip],
  );
}
