import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { IoTrashOutline } from 'react-icons/io5';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { showToast } from '../../components/toasts';
import styles from './Menu.module.css';

interface DeleteButtonProps {
  label: string;
  name: string;
  warning: string;
  deleteRecord: () => Promise<unknown>;
  onDeleted: () => void;
}

/** A form dialog's delete action, with its confirmation. */
export default function DeleteButton({
  label,
  name,
  warning,
  deleteRecord,
  onDeleted,
}: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteRecord,
    onSuccess() {
      showToast(`${name} deleted`);
      onDeleted();
    },
  });
  return (
    <>
      <Button
        variant="ghost"
        icon={IoTrashOutline}
        className={styles.deleteButton}
        onClick={() => setIsConfirming(true)}
      >
        {label}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message={warning}
          confirmLabel="Delete"
          isPending={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
