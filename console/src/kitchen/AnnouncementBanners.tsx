import { IoCalendar, IoCloseCircle } from 'react-icons/io5';
import { formatDayAndTime } from '../../../core/time';
import Button from '../components/Button';
import Banner from './Banner';
import type { OrderAnnouncement } from './kitchenStore';
import { useKitchen } from './useKitchen';

// More would push the board off the screen; the others appear as these are dismissed.
const MAX_VISIBLE_COUNT = 2;

function describeAnnouncement({ kind, order }: OrderAnnouncement) {
  switch (kind) {
    case 'cancelled':
      return {
        title: `Order ${order.pickupCode} was cancelled`,
        detail: `Do not make it. ${
          order.statusReason ?? 'The traveler cancelled.'
        }`,
      };
    case 'missed':
      return {
        title: `Order ${order.pickupCode} was missed`,
        detail: 'Nobody answered in time, so it was rejected.',
      };
    case 'rescheduled':
      return {
        title: `Order ${order.pickupCode} was rescheduled`,
        detail: `Pickup is now ${formatDayAndTime(
          order.pickupAt,
          order.restaurant.timezone,
        )}.`,
      };
  }
}

export default function AnnouncementBanners() {
  const announcements = useKitchen(state => state.announcements);
  const dismissAnnouncement = useKitchen(state => state.dismissAnnouncement);
  const hiddenCount = announcements.length - MAX_VISIBLE_COUNT;

  return announcements
    .slice(0, MAX_VISIBLE_COUNT)
    .map((announcement, index) => {
      const { kind, order } = announcement;
      return (
        <Banner
          key={order.id}
          variant={kind === 'rescheduled' ? 'info' : 'error'}
          icon={kind === 'rescheduled' ? IoCalendar : IoCloseCircle}
          {...describeAnnouncement(announcement)}
          action={
            <>
              {hiddenCount > 0 && index === MAX_VISIBLE_COUNT - 1 && (
                <strong>{hiddenCount} more</strong>
              )}
              <Button onClick={() => dismissAnnouncement(order.id)}>
                Got it
              </Button>
            </>
          }
        />
      );
    });
}
