import type { Restaurant } from '../../core/api/restaurants';
import { PICKUP_ZONE_LABELS } from '../../core/pickupZone';
import Badge from './Badge';

interface PickupZoneBadgeProps {
  restaurant: Pick<Restaurant, 'terminal' | 'pickupZone'>;
}

export default function PickupZoneBadge({ restaurant }: PickupZoneBadgeProps) {
  const { terminal, pickupZone } = restaurant;
  const isAfterSecurity = pickupZone === 'after_security';
  return (
    <Badge
      label={`${terminal} · ${PICKUP_ZONE_LABELS[pickupZone]}`}
      tone={isAfterSecurity ? 'info' : 'warning'}
      icon={isAfterSecurity ? 'shield-checkmark-outline' : 'enter-outline'}
    />
  );
}
