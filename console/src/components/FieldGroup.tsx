import type { ReactNode } from 'react';
import styles from './Field.module.css';

interface FieldGroupProps {
  legend: string;
  error?: string;
  children: ReactNode;
}

export default function FieldGroup({
  legend,
  error,
  children,
}: FieldGroupProps) {
  return (
    <fieldset>
      <legend className={styles.label}>{legend}</legend>
      {children}
      {error && (
        <p role="alert" className={styles.error}>
          {error}
        </p>
      )}
    </fieldset>
  );
}
