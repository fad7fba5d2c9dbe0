import type { ReactNode } from 'react';
import styles from './Layout.module.css';

/** One equal column per child; they stack on a narrow screen. */
export default function Columns({ children }: { children: ReactNode }) {
  return <div className={styles.columns}>{children}</div>;
}
