import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import Icon from './Icon';
import styles from './States.module.css';

interface EmptyStateProps {
  icon: IconType;
  title: string;
  hint: string;
  action?: ReactNode;
  /** `h1` when the state is the whole page. */
  headingTag?: 'h1' | 'h2';
}

export default function EmptyState({
  icon,
  title,
  hint,
  action,
  headingTag: Heading = 'h2',
}: EmptyStateProps) {
  return (
    <div className={styles.empty}>
      <span className={styles.emptyIcon}>
        <Icon icon={icon} size={32} />
      </span>
      <Heading className={styles.emptyTitle}>{title}</Heading>
      <p className={styles.emptyHint}>{hint}</p>
      {action}
    </div>
  );
}
