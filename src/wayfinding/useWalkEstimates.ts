import { useMemo } from 'react';
import type { Restaurant } from '../../core/api/restaurants';
import {
  assessFlightFit,
  findEarliestPickup,
  findWalkToGate,
} from '../../core/wayfinding/walkToGate';
import { useNow } from '../connection/serverClock';
import { useFlightDestination } from './useFlight';

/** `compareRestaurants` puts first those that are in time, then the shortest walk to the gate. */
export function useWalkEstimates(restaurants: Restaurant[]) {
  const trip = useFlightDestination(restaurants[0]?.airportId);
  const now = useNow();

  return useMemo(() => {
    // Filled on demand, so that nothing is routed unless the list is sorted.
    const sortKeys = new Map<Restaurant, number[]>();

    function calculateSortKey(restaurant: Restaurant): number[] {
      if (!trip) {
        return [];
      }
      const walk = findWalkToGate(restaurant, trip.destination);
      const pickupAt = findEarliestPickup(restaurant, now);
      const isInTime =
        restaurant.acceptingOrders &&
        pickupAt !== null &&
        assessFlightFit(walk, pickupAt, trip.flight.boardingAt).verdict !==
          'too_late';
      return [
        Number(!isInTime),
        Number(walk.route === null),
        Number(walk.route === null && walk.isOtherTerminal),
        Number(walk.passesSecurity),
        walk.route?.minutes ?? 0,
        pickupAt ?? 0,
      ];
    }

    function getSortKey(restaurant: Restaurant): number[] {
      const sortKey = sortKeys.get(restaurant) ?? calculateSortKey(restaurant);
      sortKeys.set(restaurant, sortKey);
      return sortKey;
    }

    function compareRestaurants(first: Restaurant, second: Restaurant): number {
      const secondKey = getSortKey(second);
      const differences = getSortKey(first).map(
        (value, index) => value - secondKey[index]!,
      );
      return differences.find(difference => difference !== 0) ?? 0;
    }

    return { hasFlight: trip !== null, compareRestaurants };
  }, [trip, now]);
}
