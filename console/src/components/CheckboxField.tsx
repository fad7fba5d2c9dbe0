import type { ComponentProps } from 'react';
import styles from './Field.module.css';

interface CheckboxFieldProps extends ComponentProps<'input'> {
  label: string;
  type?: 'checkbox' | 'radio';
}

export default function CheckboxField({
  label,
  type = 'checkbox',
  ...inputProps
}: CheckboxFieldProps) {
  return (
    <label className={styles.checkbox}>
      <input type={type} {...inputProps} />
      {label}
    </label>
  );
}
