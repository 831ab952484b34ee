import type { ReactElement } from 'react';

import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@components/TextField';

type FormTextFieldProps<TValues extends FieldValues, TOutput> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
};

/** A `TextField` bound to one string value of a react-hook-form form. */
export const FormTextField = <TValues extends FieldValues, TOutput>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<TValues, TOutput>): ReactElement => {
  const { field, fieldState } = useController({ control, name });

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...textFieldProps}
    />
  );
};
