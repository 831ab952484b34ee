import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { FormSheet } from '@components/FormSheet';
import { DurationField } from '@components/session/DurationField';
import { updateRecord } from '@database/writes';
import type { Session } from '@domain/records';
import { toDurationFields } from '@domain/session';
import { createTimingSchema, toDurationText } from '@domain/sessionForm';
import { useRuntime } from '@hooks/useRuntime';

const timingSchema = createTimingSchema(() => Date.now());

type DurationSheetProps = {
  isVisible: boolean;
  session: Session;
  onClose: () => void;
};

export const DurationSheet = ({
  session,
  ...sheetProps
}: DurationSheetProps): ReactElement => {
  const { id, startedAt } = session;
  const { database } = useRuntime();
  const initialValues = {
    startedAt,
    durationSec: toDurationText(session.durationSec),
  };
  const form = useForm({
    resolver: zodResolver(timingSchema),
    defaultValues: initialValues,
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'durationSec',
  });

  return (
    <FormSheet
      title="How long did you play?"
      message="Leave out breaks, and any time the timer ran on."
      form={form}
      initialValues={initialValues}
      submitLabel="Save duration"
      onSubmit={({ durationSec }) =>
        updateRecord(
          database,
          'sessions',
          id,
          toDurationFields(startedAt, durationSec),
        )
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
