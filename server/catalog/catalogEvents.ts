import type { EventChannel } from '../events/eventBus';

/** Published by database triggers. `restaurantId` is null when the airport itself changed. */
export const CATALOG_CHANGED_CHANNEL: EventChannel<{
  airportId: string;
  restaurantId: string | null;
}> = { name: 'catalog_changed' };
