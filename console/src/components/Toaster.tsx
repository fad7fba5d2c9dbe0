import { createPortal } from 'react-dom';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';
import { useDialogStack } from './dialogStack';
import Icon from './Icon';
import styles from './Toaster.module.css';
import { useToastStore } from './toasts';

export default function Toaster() {
  const toast = useToastStore(state => state.toast);
  // Everything outside a modal dialog is dimmed and hidden from screen readers.
  const topDialog = useDialogStack(state => state.dialogs.at(-1));

  return createPortal(
    <div role="status" className={styles.viewport}>
      {toast && (
        <div className={styles.toast} data-tone={toast.tone}>
          <Icon
            icon={toast.tone === 'error' ? IoAlertCircle : IoCheckmarkCircle}
          />
          {toast.message}
        </div>
      )}
    </div>,
    topDialog ?? document.body,
  );
}
