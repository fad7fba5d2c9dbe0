import type { ReactNode } from 'react';
import styles from './Page.module.css';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export default function Card({
  title,
  description,
  actions,
  children,
}: CardProps) {
  return (
    <section className={styles.card}>
      {title && (
        <div className={styles.header}>
          <div className={styles.heading}>
            <h2>{title}</h2>
            {description && <p>{description}</p>}
          </div>
          {actions}
        </div>
      )}
      {children}
    </section>
  );
}
