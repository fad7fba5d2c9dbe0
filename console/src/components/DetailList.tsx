import type { ReactNode } from 'react';
import styles from './DetailList.module.css';

interface DetailListProps {
  /** Values by label. An empty value is omitted. */
  details: Record<string, ReactNode>;
}

export default function DetailList({ details }: DetailListProps) {
  return (
    <dl className={styles.list}>
      {Object.entries(details).map(
        ([label, value]) =>
          value && (
            <div key={label}>
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ),
      )}
    </dl>
  );
}
