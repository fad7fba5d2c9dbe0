import { getPrepMinutes } from '../../../core/pickup';
import { formatDayAndTime, formatTime } from '../../../core/time';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import type { CartSummary } from '../../hooks/useCartSummary';

function describePickupTime({ pickup, pickupAt, restaurant }: CartSummary) {
  const { timezone } = restaurant;
  if (pickupAt) {
    return {
      title: 'Scheduled pickup',
      subtitle: formatDayAndTime(pickupAt, timezone),
    };
  }
  if (!pickup.ok) {
    return { title: 'Pickup time', subtitle: 'Not chosen yet' };
  }
  return {
    title: `ASAP, about ${getPrepMinutes(restaurant)} min`,
    subtitle: `Ready around ${formatTime(pickup.value, timezone)}`,
  };
}

interface PickupCardProps {
  cart: CartSummary;
  onChangeTime(): void;
}

export default function PickupCard({ cart, onChangeTime }: PickupCardProps) {
  const { terminal, gateNear, pickupPoint } = cart.restaurant;
  return (
    <Card>
      <ListRow
        icon="time-outline"
        {...describePickupTime(cart)}
        onPress={onChangeTime}
      />
      <ListRow
        icon="location-outline"
        title={gateNear ? `${terminal}, near gate ${gateNear}` : terminal}
        subtitle={pickupPoint || undefined}
      />
    </Card>
  );
}
