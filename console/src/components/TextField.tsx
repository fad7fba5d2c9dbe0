import type { ComponentProps } from 'react';
import Field, { type FieldProps } from './Field';

export default function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  ...inputProps
}: FieldProps & ComponentProps<'input'>) {
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
    >
      {controlProps => <input {...controlProps} {...inputProps} />}
    </Field>
  );
}
