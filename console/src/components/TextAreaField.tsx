import type { ComponentProps } from 'react';
import Field, { type FieldProps } from './Field';

export default function TextAreaField({
  label,
  isLabelHidden,
  hint,
  error,
  ...textareaProps
}: FieldProps & ComponentProps<'textarea'>) {
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
    >
      {controlProps => <textarea {...controlProps} {...textareaProps} />}
    </Field>
  );
}
