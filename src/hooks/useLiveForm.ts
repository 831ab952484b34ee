import {
  useForm,
  type FieldValues,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';

/**
 * A form for a record that sync can change while it is open. Untouched fields
 * follow `values`, so that saving does not revert another device's edit.
 */
export const useLiveForm = <Values extends FieldValues, Output>(
  props: UseFormProps<Values, unknown, Output>,
): UseFormReturn<Values, unknown, Output> =>
  useForm({
    ...props,
    resetOptions: {
      keepDirty: true,
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
  });
