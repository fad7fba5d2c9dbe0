import type { Order } from '../../core/api/orders';

export function wasEndedByRestaurant({ status, statusReason }: Order): boolean {
  // Only a cancellation by the restaurant has a reason.
  return (
    status === 'rejected' || (status === 'cancelled' && Boolean(statusReason))
  );
}
