import type { ComponentProps } from 'react';
import Field, { type FieldProps } from './Field';

export default function TextField(props: FieldProps & ComponentProps<'input'>) {
  return (
    <Field fieldProps={props}>
      {controlProps => <input {...controlProps} />}
    </Field>
  );
}
