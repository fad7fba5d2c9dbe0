import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { createRequiredTextSchema } from '../../../core/api/common';
import type { Order } from '../../../core/api/orders';
import { MAX_REASON_LENGTH } from '../../../core/limits';
import { formatCents } from '../../../core/money';
import Button from '../components/Button';
import FormDialog from '../components/FormDialog';
import Row from '../components/Row';
import TextField from '../components/TextField';
import { useEndOrder } from './useOrderActions';

const COMMON_REASONS = {
  'Sold out': 'An item in your order is sold out.',
  'Too busy': 'The kitchen is too busy to make it in time.',
  'Closing early': 'We have to close early.',
  'Cannot follow the note': 'We cannot make it the way your note asks.',
};

const reasonFormSchema = z.object({
  reason: createRequiredTextSchema('A reason', MAX_REASON_LENGTH),
});

interface EndOrderDialogProps {
  order: Order;
  onClose: () => void;
}

/** Rejects a placed order, or cancels and refunds an accepted one. */
export default function EndOrderDialog({
  order,
  onClose,
}: EndOrderDialogProps) {
  // Fixed on opening: if another tablet accepts meanwhile, Reject must not turn into a refund.
  const [isRejection] = useState(order.status === 'placed');
  const statusChange = useEndOrder(
    order,
    isRejection ? 'rejected' : 'cancelled',
  );
  const { register, handleSubmit, setValue, watch, formState } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: '' },
  });
  const currentReason = watch('reason');

  return (
    <FormDialog
      title={`${isRejection ? 'Reject' : 'Cancel'} order ${order.pickupCode}?`}
      description={
        isRejection
          ? 'The traveler is not charged.'
          : `The traveler is refunded ${formatCents(
              order.totalCents,
            )}. This cannot be undone.`
      }
      submitLabel={isRejection ? 'Reject order' : 'Cancel and refund'}
      submitVariant="danger"
      cancelLabel="Keep order"
      isDirty={formState.isDirty}
      isPending={statusChange.isPending}
      error={statusChange.error}
      onSubmit={handleSubmit(({ reason }) =>
        statusChange.mutate(reason, { onSuccess: onClose }),
      )}
      onClose={onClose}
    >
      <Row>
        {Object.entries(COMMON_REASONS).map(([label, reason]) => (
          <Button
            key={label}
            variant={reason === currentReason ? 'tinted' : 'secondary'}
            aria-pressed={reason === currentReason}
            onClick={() => setValue('reason', reason, { shouldValidate: true })}
          >
            {label}
          </Button>
        ))}
      </Row>
      <TextField
        label="Reason"
        hint="Choose one above or write your own. The traveler sees it."
        error={formState.errors.reason?.message}
        {...register('reason')}
      />
    </FormDialog>
  );
}
