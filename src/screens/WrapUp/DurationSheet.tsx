import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { FormSheet } from '@components/FormSheet';
import { DurationField } from '@components/session/DurationField';
import { correctSessionDuration } from '@database/sessionWrites';
import type { Session } from '@domain/records';
import { durationFormSchema, toDurationText } from '@domain/sessionForm';
import { useRuntime } from '@hooks/useRuntime';

type DurationSheetProps = {
  isVisible: boolean;
  session: Session;
  onClose: () => void;
};

export const DurationSheet = ({
  session,
  ...sheetProps
}: DurationSheetProps): ReactElement => {
  const { database } = useRuntime();
  const initialValues = { durationSec: toDurationText(session.durationSec) };
  const form = useForm({
    resolver: zodResolver(durationFormSchema),
    defaultValues: initialValues,
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'durationSec',
  });

  return (
    <FormSheet
      title="How long did you play?"
      message="Leave out breaks, or add time that the timer missed."
      form={form}
      initialValues={initialValues}
      submitLabel="Save duration"
      onSubmit={({ durationSec }) =>
        correctSessionDuration(database, session, durationSec, Date.now())
      }
      {...sheetProps}
    >
      <DurationField
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormSheet>
  );
};
