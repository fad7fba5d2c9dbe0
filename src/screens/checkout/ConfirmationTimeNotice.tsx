import type { Restaurant } from '../../../core/api/restaurants';
import { getOpenState } from '../../../core/hours';
import { calculateAcceptDeadline } from '../../../core/pickup';
import { formatDayAndTime } from '../../../core/time';
import Notice from '../../components/Notice';
import { useNow } from '../../connection/serverClock';

/** Says when a closed restaurant will confirm an order that is placed now. */
export default function ConfirmationTimeNotice({
  restaurant,
}: {
  restaurant: Restaurant;
}) {
  const now = useNow();
  const openState = getOpenState(restaurant, now);
  if (openState.isOpen || !openState.opensAt) {
    return null;
  }
  const deadline = formatDayAndTime(
    calculateAcceptDeadline(restaurant, now),
    restaurant.timezone,
  );
  return (
    <Notice
      icon="moon"
      title={`${restaurant.name} is closed now`}
      message={`They will confirm your order by ${deadline}. If they don't, you pay nothing.`}
    />
  );
}
