import { useBeforeUnload, useBlocker } from 'react-router';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import styles from './Settings.module.css';

interface SaveBarProps {
  isPending: boolean;
  errorMessage: string | undefined;
  onDiscard: () => void;
}

function confirmUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** Mounted while the form has unsaved changes. Leaving the page then asks first. */
export default function SaveBar({
  isPending,
  errorMessage,
  onDiscard,
}: SaveBarProps) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(confirmUnload);

  return (
    <div className={styles.saveBar}>
      <p role={errorMessage ? 'alert' : 'status'}>
        {errorMessage ?? 'You have unsaved changes'}
      </p>
      <Button onClick={onDiscard}>Discard</Button>
      <Button type="submit" variant="primary" isLoading={isPending}>
        Save changes
      </Button>
      {blocker.state === 'blocked' && (
        <ConfirmDialog
          title="Leave without saving?"
          message="Your changes to the settings will be lost."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          onConfirm={blocker.proceed}
          onClose={blocker.reset}
        />
      )}
    </div>
  );
}
