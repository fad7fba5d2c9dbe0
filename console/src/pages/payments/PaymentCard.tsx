import { useState } from 'react';
import { IoRefreshOutline } from 'react-icons/io5';
import type { AttentionPayment } from '../../../../core/api/paymentAttention';
import { formatCents } from '../../../../core/money';
import {
  describePaymentMethod,
  PAYMENT_STATE_LABELS,
} from '../../../../core/paymentSummary';
import { formatDateTime, formatDayAndTime } from '../../../../core/time';
import { useRetryPayment } from '../../api/payments';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailList from '../../components/DetailList';
import Notice from '../../components/Notice';
import { showErrorToast, showToast } from '../../components/toasts';
import ResolveDialog from './ResolveDialog';

function showRetryResult({
  attentionReason,
  pickupCode,
  state,
}: AttentionPayment): void {
  if (attentionReason) {
    showToast('The payment is still not settled.', 'error');
  } else {
    showToast(`Order ${pickupCode}: ${PAYMENT_STATE_LABELS[state]}.`);
  }
}

export default function PaymentCard({
  payment,
}: {
  payment: AttentionPayment;
}) {
  const retry = useRetryPayment();
  const [isResolving, setIsResolving] = useState(false);
  const { timezone, nextAttemptAt } = payment;

  // A settled payment's card unmounts before the callbacks of mutate() would run.
  function retryPayment() {
    retry.mutateAsync(payment.id).then(showRetryResult, showErrorToast);
  }

  return (
    <Card
      title={`${formatCents(payment.amountCents)} · Order ${
        payment.pickupCode
      }`}
      description={`${payment.restaurantName} at ${
        payment.airportCode
      } · ${formatDateTime(payment.createdAt, timezone)}`}
      actions={
        <>
          <Button onClick={() => setIsResolving(true)}>Mark resolved</Button>
          {nextAttemptAt && (
            <Button
              variant="primary"
              icon={IoRefreshOutline}
              isLoading={retry.isPending}
              onClick={retryPayment}
            >
              Retry now
            </Button>
          )}
        </>
      }
    >
      <Notice tone="warning">{payment.attentionReason}</Notice>
      <DetailList
        details={{
          State: PAYMENT_STATE_LABELS[payment.state],
          Method: describePaymentMethod(payment),
          Attempts: String(payment.attemptCount),
          'Next attempt': nextAttemptAt
            ? formatDayAndTime(nextAttemptAt, timezone)
            : 'None',
          'Order ID': payment.orderId,
          'PayPal order ID': payment.processorReference,
          'Authorization ID': payment.authorizationId,
          'Capture ID': payment.captureId,
        }}
      />
      {isResolving && (
        <ResolveDialog
          payment={payment}
          onClose={() => setIsResolving(false)}
        />
      )}
    </Card>
  );
}
