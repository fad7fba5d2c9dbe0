import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  type AttentionPayment,
  resolvePaymentRequestSchema,
} from '../../../../core/api/paymentAttention';
import { useResolvePayment } from '../../api/payments';
import FormDialog from '../../components/FormDialog';
import TextAreaField from '../../components/TextAreaField';

interface ResolveDialogProps {
  payment: AttentionPayment;
  onClose: () => void;
}

export default function ResolveDialog({
  payment,
  onClose,
}: ResolveDialogProps) {
  const resolution = useResolvePayment(payment.id);
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(resolvePaymentRequestSchema),
    defaultValues: { note: '' },
  });

  return (
    <FormDialog
      title={`Mark ${payment.pickupCode} resolved?`}
      description="This moves no money. Do it only after you have settled the payment in PayPal."
      size="small"
      submitLabel="Mark resolved"
      isDirty={formState.isDirty}
      isPending={resolution.isPending}
      error={resolution.error}
      onSubmit={handleSubmit(values =>
        resolution.mutate(values, { onSuccess: onClose }),
      )}
      onClose={onClose}
    >
      <TextAreaField
        label="What you did"
        hint="Saved in the activity record. Leave out the traveler's details."
        rows={3}
        error={formState.errors.note?.message}
        {...register('note')}
      />
    </FormDialog>
  );
}
