import {
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { BottomSheet, type SheetProps } from '@components/BottomSheet';
import { Button, type ButtonAction } from '@components/Button';
import { Notice } from '@components/Notice';
import { SAVE_FAILURE_MESSAGE, useAction } from '@hooks/useAction';
import { useConfirmDiscard } from '@hooks/useConfirmDiscard';
import { logError } from '@utils/logError';

type FormSheetProps<Values extends FieldValues, Output> = SheetProps & {
  form: UseFormReturn<Values, unknown, Output>;
  /** The form is reset to these each time the sheet opens. */
  initialValues: Values;
  submitLabel: string;
  /** The sheet closes once this returns, and stays open if it rejects. */
  onSubmit: (output: Output) => Promise<void> | void;
  deleteAction?: ButtonAction;
  children: ReactNode;
};

/** A short form in a sheet, which asks before it drops typed text. */
export const FormSheet = <Values extends FieldValues, Output>({
  form,
  initialValues,
  submitLabel,
  onSubmit,
  deleteAction,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Values, Output>): ReactElement => {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = form.formState;
  // A toast would be hidden behind the sheet.
  const [hasFailed, setHasFailed] = useState(false);

  const resetForm = useEffectEvent(() => {
    form.reset(initialValues);
    setHasFailed(false);
  });
  useLayoutEffect(() => {
    if (sheetProps.isVisible) {
      resetForm();
    }
  }, [sheetProps.isVisible]);

  const submit = useAction(async (output: Output) => {
    try {
      await onSubmit(output);
      onClose();
    } catch (error) {
      logError(`Submitting "${sheetProps.title}" failed`, error);
      setHasFailed(true);
    }
  });

  const requestClose = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };

  return (
    <BottomSheet
      {...sheetProps}
      onClose={requestClose}
      footer={
        <>
          {hasFailed && <Notice tone="danger" message={SAVE_FAILURE_MESSAGE} />}
          <Button
            label={submitLabel}
            isBusy={submit.isRunning}
            onPress={form.handleSubmit(submit.run)}
          />
          {deleteAction && <Button variant="dangerText" {...deleteAction} />}
        </>
      }
    >
      {children}
    </BottomSheet>
  );
};
