import { createPortal } from 'react-dom';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';
import { useDialogStack } from './dialogStack';
import Icon from './Icon';
import styles from './Toaster.module.css';
import { useToastStore } from './toasts';

export default function Toaster() {
  const { toast, screenReaderMessage } = useToastStore();
  // Everything outside a modal dialog is dimmed and hidden from screen readers.
  const topDialog = useDialogStack(state => state.dialogs.at(-1));

  return createPortal(
    <div className={styles.viewport}>
      <div role="status">
        {toast && (
          <div className={styles.toast} data-tone={toast.tone}>
            <Icon
              icon={toast.tone === 'error' ? IoAlertCircle : IoCheckmarkCircle}
            />
            {toast.message}
          </div>
        )}
      </div>
      <p role="status" className="visually-hidden">
        {screenReaderMessage}
      </p>
    </div>,
    topDialog ?? document.body,
  );
}
