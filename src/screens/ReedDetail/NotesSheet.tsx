import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@components/FormSheet';
import { FormTextField } from '@components/FormTextField';
import { updateRecord } from '@database/writes';
import type { ReedRecord } from '@domain/records';
import { reedNotesSchema } from '@domain/reedForm';
import { useRuntime } from '@hooks/useRuntime';

type NotesSheetProps = {
  reed: ReedRecord;
  isVisible: boolean;
  onClose: () => void;
};

export const NotesSheet = ({
  reed,
  ...sheetProps
}: NotesSheetProps): ReactElement => {
  const { database } = useRuntime();
  const initialValues = { notes: reed.notes };
  const form = useForm({
    resolver: zodResolver(reedNotesSchema),
    defaultValues: initialValues,
  });

  return (
    <FormSheet
      {...sheetProps}
      title={reed.label}
      form={form}
      initialValues={initialValues}
      submitLabel="Save notes"
      onSubmit={changes => updateRecord(database, 'reeds', reed.id, changes)}
    >
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        autoFocus
        multiline
      />
    </FormSheet>
  );
};
