import { type ReactNode, type SyntheticEvent, useId, useState } from 'react';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';
import Dialog, { type DialogProps } from './Dialog';
import styles from './Dialog.module.css';
import Notice from './Notice';
import Stack from './Stack';

interface FormDialogProps extends Omit<DialogProps, 'footer'> {
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  cancelLabel?: string;
  /** Shown before the cancel and submit buttons. */
  extraActions?: ReactNode;
  /** When true, closing asks first. */
  isDirty?: boolean;
  isPending?: boolean;
  error?: Error | null;
  onSubmit: (event: SyntheticEvent) => void;
}

export default function FormDialog({
  submitLabel,
  submitVariant = 'primary',
  cancelLabel = 'Cancel',
  extraActions,
  isDirty,
  isPending,
  error,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps) {
  const formId = useId();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  function handleSubmit(event: SyntheticEvent) {
    event.preventDefault();
    // React events bubble through portals, and would submit a form around this dialog.
    event.stopPropagation();
    onSubmit(event);
  }

  return (
    <>
      <Dialog
        {...dialogProps}
        onClose={requestClose}
        footer={
          <>
            {error && (
              <div className={styles.footerNotice}>
                <Notice tone="error">{error.message}</Notice>
              </div>
            )}
            {extraActions}
            <Button onClick={requestClose}>{cancelLabel}</Button>
            <Button
              type="submit"
              form={formId}
              variant={submitVariant}
              isLoading={isPending}
            >
              {submitLabel}
            </Button>
          </>
        }
      >
        <form id={formId} noValidate onSubmit={handleSubmit}>
          <Stack>{children}</Stack>
        </form>
      </Dialog>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you entered has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
