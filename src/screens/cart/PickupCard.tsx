import { View } from 'react-native';
import { getPrepMinutes, MAX_DAYS_AHEAD } from '../../../core/pickup';
import { formatDayAndTime, formatTime } from '../../../core/time';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoiceRow from '../../components/ChoiceRow';
import Divider from '../../components/Divider';
import Notice from '../../components/Notice';
import PickupZoneBadge from '../../components/PickupZoneBadge';
import type { CartSummary } from '../../hooks/useCartSummary';
import type { PickupOptions } from '../../hooks/usePickupOptions';
import { setCartPickupAt } from '../../store/cartStore';

interface PickupCardProps {
  cart: CartSummary;
  options: PickupOptions;
  onSchedule(): void;
}

export default function PickupCard({
  cart,
  options,
  onSchedule,
}: PickupCardProps) {
  const { restaurant, pickupAt, pickup } = cart;
  const { timezone } = restaurant;
  const { asap, slots } = options;

  function describeAsap(): string {
    if (asap.ok) {
      const readyTime = formatTime(asap.value, timezone);
      return `About ${getPrepMinutes(restaurant)} min, at ${readyTime}`;
    }
    // The error's message asks for a pickup time.
    return pickupAt ? 'Not available right now' : asap.error.message;
  }

  function describeSchedule(): string {
    if (pickupAt) {
      return formatDayAndTime(pickupAt, timezone);
    }
    return slots[0] === undefined
      ? `No times in the next ${MAX_DAYS_AHEAD} days`
      : `From ${formatDayAndTime(slots[0], timezone)}`;
  }

  return (
    <Card title="Pickup">
      <View role="radiogroup" aria-label="Pickup time">
        <ChoiceRow
          role="radio"
          label="ASAP"
          description={describeAsap()}
          checked={pickupAt === null && asap.ok}
          disabled={!asap.ok}
          onPress={() => setCartPickupAt(null)}
        />
        <ChoiceRow
          role="radio"
          label="Schedule"
          description={describeSchedule()}
          detail={pickupAt ? 'Change' : undefined}
          checked={pickupAt !== null}
          onPress={onSchedule}
        />
      </View>
      {pickupAt !== null && !pickup.ok && (
        <Notice tone="error" message={pickup.error.message} />
      )}
      <Divider />
      <PickupZoneBadge restaurant={restaurant} />
      {restaurant.pickupPoint !== '' && (
        <AppText color="secondary">{restaurant.pickupPoint}</AppText>
      )}
    </Card>
  );
}
