import Button from '../../components/Button';
import { requestConfirmation } from '../../components/ConfirmDialog';
import { showErrorFlash } from '../../components/showErrorFlash';
import { useIsOffline } from '../../connection/connectionState';
import { useCancelOrder } from '../../queries/orders';

export default function CancelOrderButton({ orderId }: { orderId: string }) {
  const isOffline = useIsOffline();
  const cancelOrder = useCancelOrder();

  async function confirmAndCancel() {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this order?',
      message:
        "The restaurant hasn't accepted it yet, so you won't be charged.",
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep order',
      destructive: true,
    });
    if (isConfirmed) {
      // Unlike a `mutate` callback, this reports a refusal even after an acceptance unmounted the button.
      await cancelOrder.mutateAsync(orderId).catch(showErrorFlash);
    }
  }

  return (
    <Button
      label="Cancel order"
      variant="outline"
      size="small"
      disabled={isOffline}
      loading={cancelOrder.isPending}
      onPress={() => {
        void confirmAndCancel();
      }}
    />
  );
}
