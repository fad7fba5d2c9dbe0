import { useMemo } from 'react';
import type { Restaurant } from '../../core/api/restaurants';
import { listPickupSlots, resolveAsapPickup } from '../../core/pickup';
import { createFailure } from '../../core/result';
import { useNow } from '../connection/serverClock';
import { usePickupSlots } from '../queries/catalog';

export type PickupOptions = ReturnType<typeof usePickupOptions>;

/**
 * ASAP and the slots, in epoch milliseconds. They follow from the restaurant's hours,
 * so they work offline; the server's answer then removes those that are full.
 */
export function usePickupOptions(restaurant: Restaurant) {
  const now = useNow();
  const { data, isError } = usePickupSlots(restaurant.id);
  const availability = isError ? undefined : data;

  return useMemo(() => {
    const asap = resolveAsapPickup(restaurant, now);
    const openSlots =
      availability && new Set(availability.slots.map(Date.parse));
    return {
      asap:
        asap.ok && availability?.asap === false
          ? createFailure(
              'slot_full',
              'The kitchen is fully booked right now. Choose a pickup time.',
            )
          : asap,
      slots: listPickupSlots(restaurant, now).filter(
        slot => !openSlots || openSlots.has(slot),
      ),
    };
  }, [restaurant, now, availability]);
}
