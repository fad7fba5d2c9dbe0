import {
  type KeyboardEvent,
  type ReactNode,
  type SyntheticEvent,
  useId,
  useLayoutEffect,
  useRef,
} from 'react';
import { createPortal } from 'react-dom';
import { IoCloseOutline } from 'react-icons/io5';
import styles from './Dialog.module.css';
import { pushDialog, removeDialog } from './dialogStack';
import IconButton from './IconButton';
import { joinClassNames } from './joinClassNames';

const FIRST_FIELD_SELECTOR =
  ':is(input, select, textarea):enabled:not([hidden])';

export interface DialogProps {
  title: string;
  description?: ReactNode;
  size?: 'small' | 'medium' | 'large';
  footer?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** On a touch screen, focusing a field would cover half the dialog with the keyboard. */
function getInitialFocusTarget(dialog: HTMLDialogElement): HTMLElement {
  const firstField = dialog.querySelector<HTMLElement>(FIRST_FIELD_SELECTOR);
  const isTouchScreen = window.matchMedia('(pointer: coarse)').matches;
  return firstField && !isTouchScreen ? firstField : dialog;
}

/** A modal that is open while it is mounted. On closing, focus returns to the opener. */
export default function Dialog({
  title,
  description,
  size = 'medium',
  footer,
  onClose,
  children,
}: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    if (!dialog) {
      return;
    }
    dialog.showModal();
    getInitialFocusTarget(dialog).focus();
    pushDialog(dialog);
    return () => {
      dialog.close();
      removeDialog(dialog);
    };
  }, []);

  function requestClose(event: SyntheticEvent) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  // Browsers close a dialog on a second Escape even when its cancel event is prevented.
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key === 'Escape') {
      requestClose(event);
    }
  }

  // A file input's cancel event bubbles here too.
  function handleCancel(event: SyntheticEvent) {
    if (event.target === event.currentTarget) {
      requestClose(event);
    }
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      tabIndex={-1}
      className={joinClassNames(styles.dialog, styles[size])}
      aria-labelledby={titleId}
      onKeyDown={handleKeyDown}
      onCancel={handleCancel}
    >
      <div className={styles.header}>
        <div className={styles.heading}>
          <h2 id={titleId}>{title}</h2>
          {description && <p>{description}</p>}
        </div>
        <IconButton icon={IoCloseOutline} label="Close" onClick={onClose} />
      </div>
      {children && <div className={styles.body}>{children}</div>}
      {footer && <div className={styles.footer}>{footer}</div>}
    </dialog>,
    document.body,
  );
}
