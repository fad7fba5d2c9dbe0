import type { PickupZone } from './api/restaurants';

export const PICKUP_ZONE_LABELS: Record<PickupZone, string> = {
  before_security: 'Before security',
  after_security: 'After security',
};
