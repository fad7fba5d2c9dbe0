import type { ReactNode } from 'react';
import styles from './Layout.module.css';

interface StackProps {
  gap?: number;
  children: ReactNode;
}

export default function Stack({ gap = 16, children }: StackProps) {
  return (
    <div className={styles.stack} style={{ gap }}>
      {children}
    </div>
  );
}
