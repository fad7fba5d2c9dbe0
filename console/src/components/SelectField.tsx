import type { ComponentProps } from 'react';
import Field, { type FieldProps } from './Field';

export default function SelectField(
  props: FieldProps & ComponentProps<'select'>,
) {
  return (
    <Field fieldProps={props}>
      {controlProps => <select {...controlProps} />}
    </Field>
  );
}
