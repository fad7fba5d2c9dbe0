import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Restaurant } from '../../../core/api/restaurants';
import { canReschedule } from '../../../core/orderStatus';
import { formatDayAndTime } from '../../../core/time';
import { getErrorMessage } from '../../api/ApiError';
import { showFlash } from '../../components/FlashMessageHost';
import { useIsOffline } from '../../connection/connectionState';
import { useOrder, useRescheduleOrder } from '../../queries/orders';
import { queryKeys } from '../../queries/queryKeys';
import PickupTimeForm from './PickupTimeForm';

interface RescheduleFormProps {
  restaurant: Restaurant;
  orderId: string;
}

export default function RescheduleForm({
  restaurant,
  orderId,
}: RescheduleFormProps) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const order = useOrder(orderId).data;
  const reschedule = useRescheduleOrder();
  const isLocked = order !== undefined && !canReschedule(order.status);
  const lockedMessage = isLocked
    ? 'The pickup time of this order can no longer be changed.'
    : null;

  function rescheduleOrder(pickupAt: string) {
    reschedule.mutate(
      { orderId, pickupAt },
      {
        onSuccess() {
          showFlash(
            `Pickup moved to ${formatDayAndTime(
              pickupAt,
              restaurant.timezone,
            )}`,
          );
          navigation.goBack();
        },
        // The slot may have filled up.
        onError: () =>
          queryClient.invalidateQueries({
            queryKey: queryKeys.pickupSlots(restaurant.id),
          }),
      },
    );
  }

  return (
    <PickupTimeForm
      title="Change pickup time"
      restaurant={restaurant}
      initialPickupAt={order?.pickupAt ?? null}
      errorMessage={
        reschedule.error ? getErrorMessage(reschedule.error) : lockedMessage
      }
      isSaving={reschedule.isPending}
      isDisabled={isOffline || isLocked}
      onConfirm={rescheduleOrder}
    />
  );
}
