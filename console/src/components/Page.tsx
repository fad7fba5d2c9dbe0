import type { ReactNode } from 'react';
import DocumentTitle from './DocumentTitle';
import styles from './Page.module.css';

interface PageProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A page's header, above its children in a centered column. */
export default function Page({
  title,
  description,
  actions,
  children,
}: PageProps) {
  return (
    <div className={styles.page}>
      <DocumentTitle title={title} />
      <div className={styles.header}>
        <div className={styles.heading}>
          <h1>{title}</h1>
          {description && <p>{description}</p>}
        </div>
        {actions}
      </div>
      {children}
    </div>
  );
}
