import type { ComponentProps } from 'react';
import Field, { type FieldProps } from './Field';

export default function SelectField({
  label,
  isLabelHidden,
  hint,
  error,
  ...selectProps
}: FieldProps & ComponentProps<'select'>) {
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
    >
      {controlProps => <select {...controlProps} {...selectProps} />}
    </Field>
  );
}
