import { useMemo } from 'react';
import type { Restaurant } from '../../../core/api/restaurants';
import { findCurrentInterval } from '../../../core/hours';
import type { MapPin } from '../../../core/plans/mapScene';
import type { Plan } from '../../../core/plans/plan';
import { locateCounter } from '../../../core/wayfinding/walkToGate';
import { useNow } from '../../connection/serverClock';

/** A pin for each restaurant that has been placed on the plan. */
export function usePins(
  plan: Plan,
  restaurants: Restaurant[],
  selectedId: string | undefined,
): MapPin[] {
  const now = useNow();
  return useMemo(
    () =>
      restaurants.flatMap(restaurant => {
        const position = locateCounter(plan, restaurant);
        if (!position) {
          return [];
        }
        return {
          ...position,
          id: restaurant.id,
          name: restaurant.name,
          isOpen: findCurrentInterval(restaurant, now) !== undefined,
          isSelected: restaurant.id === selectedId,
        };
      }),
    [plan, restaurants, selectedId, now],
  );
}
