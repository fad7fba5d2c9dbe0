import { type ReactNode, useId } from 'react';
import styles from './Field.module.css';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only, as in a table row. */
  isLabelHidden?: boolean;
  hint?: ReactNode;
  error?: string;
}

interface ControlProps {
  id: string;
  className: string | undefined;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

/** Ties a label, a hint and an error to a control. Every other prop goes to the control. */
export default function Field<Props extends FieldProps>({
  fieldProps: { label, isLabelHidden, hint, error, ...elementProps },
  children,
}: {
  fieldProps: Props;
  children: (
    controlProps: ControlProps & Omit<Props, keyof FieldProps>,
  ) => ReactNode;
}) {
  const controlId = useId();
  const messageId = useId();
  return (
    <div className={styles.field}>
      <label
        htmlFor={controlId}
        className={isLabelHidden ? 'visually-hidden' : styles.label}
      >
        {label}
      </label>
      {children({
        id: controlId,
        className: styles.control,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? messageId : undefined,
        ...elementProps,
      })}
      {error && (
        <p id={messageId} role="alert" className={styles.error}>
          {error}
        </p>
      )}
      {!error && hint && (
        <p id={messageId} className={styles.hint}>
          {hint}
        </p>
      )}
    </div>
  );
}
