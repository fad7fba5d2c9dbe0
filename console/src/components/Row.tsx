import type { CSSProperties, ReactNode } from 'react';
import styles from './Layout.module.css';

interface RowProps {
  gap?: number;
  align?: CSSProperties['alignItems'];
  justify?: CSSProperties['justifyContent'];
  children: ReactNode;
}

/** A wrapping row. */
export default function Row({
  gap = 8,
  align = 'center',
  justify,
  children,
}: RowProps) {
  return (
    <div
      className={styles.row}
      style={{ gap, alignItems: align, justifyContent: justify }}
    >
      {children}
    </div>
  );
}
