import type { ComponentProps } from 'react';
import Field, { type FieldProps } from './Field';

export default function TextAreaField(
  props: FieldProps & ComponentProps<'textarea'>,
) {
  return (
    <Field fieldProps={props}>
      {controlProps => <textarea {...controlProps} />}
    </Field>
  );
}
