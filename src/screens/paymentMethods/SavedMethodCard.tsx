import type { PaymentMethod } from '../../../core/api/payments';
import { describePaymentMethod } from '../../../core/paymentSummary';
import Card from '../../components/Card';
import { requestConfirmation } from '../../components/ConfirmDialog';
import { showFlash } from '../../components/FlashMessageHost';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { PAYMENT_TYPE_ICONS } from '../../components/paymentIcons';
import { showErrorFlash } from '../../components/showErrorFlash';
import { useIsOffline } from '../../connection/connectionState';
import { useRemovePaymentMethod } from '../../queries/payments';

export default function SavedMethodCard({ method }: { method: PaymentMethod }) {
  const removal = useRemovePaymentMethod();
  const isOffline = useIsOffline();
  const methodName = describePaymentMethod(method);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${methodName}?`,
      message: 'Orders and refunds already in progress are not affected.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) {
      await removal
        .mutateAsync(method.id)
        .then(() => showFlash(`${methodName} was removed`), showErrorFlash);
    }
  }

  return (
    <Card>
      <ListRow
        icon={PAYMENT_TYPE_ICONS[method.type]}
        title={method.label}
        subtitle={method.last4 ? `Ending in ${method.last4}` : 'Linked account'}
        trailing={
          <IconButton
            icon="trash-outline"
            color="errorText"
            label={`Remove ${methodName}`}
            disabled={isOffline || removal.isPending}
            onPress={confirmRemoval}
          />
        }
      />
    </Card>
  );
}
