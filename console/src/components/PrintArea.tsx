import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import styles from './PrintArea.module.css';

/** Hidden on screen. While it is mounted, `window.print()` prints only its children. */
export default function PrintArea({ children }: { children: ReactNode }) {
  return createPortal(
    <div className={styles.printArea}>{children}</div>,
    document.body,
  );
}
