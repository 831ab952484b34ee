import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { Controller } from 'react-hook-form';

import { Button } from '@components/Button';
import { FormTextField } from '@components/FormTextField';
import { IconButton } from '@components/IconButton';
import { Screen } from '@components/Screen';
import { Typography } from '@components/Typography';
import type { RoutineUsage } from '@database/routines';
import { createRecord, updateRecord } from '@database/writes';
import type { RecordFields, Routine } from '@domain/records';
import { formatRoutineUsage, routineFormSchema } from '@domain/routine';
import { useAction } from '@hooks/useAction';
import { useDeleteRoutine } from '@hooks/useDeleteRoutine';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useLiveForm } from '@hooks/useLiveForm';
import { useRuntime } from '@hooks/useRuntime';

import { StepListField } from './StepListField';

type RoutineFormProps = {
  title: string;
  /** Undefined for a new routine. */
  usage: RoutineUsage | undefined;
  onClose: () => void;
};

export const RoutineForm = ({
  title,
  usage,
  onClose,
}: RoutineFormProps): ReactElement => {
  const routine = usage?.routine;
  const { database } = useRuntime();
  const values = { name: routine?.name ?? '', steps: routine?.steps ?? [] };
  const { control, formState, handleSubmit } = useLiveForm({
    resolver: zodResolver(routineFormSchema),
    defaultValues: values,
    // If sync deletes the routine, the fields stay and are saved as a new one.
    values: routine && values,
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty);

  const closeForm = (): void => {
    disableGuard();
    onClose();
  };
  const deleteRoutine = useDeleteRoutine(closeForm);
  const saveRoutine = useAction(async (fields: RecordFields<Routine>) => {
    if (routine) {
      await updateRecord(database, 'routines', routine.id, fields);
    } else {
      await createRecord(database, 'routines', fields);
    }
    closeForm();
  });

  return (
    <Screen
      title={title}
      onBack={onClose}
      actions={
        usage && (
          <IconButton
            icon={Trash}
            label="Delete routine"
            onPress={() => deleteRoutine(usage)}
          />
        )
      }
      footer={
        <Button
          label="Save routine"
          isBusy={saveRoutine.isRunning}
          onPress={handleSubmit(saveRoutine.run)}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="My usual break-in"
      />
      <Controller
        control={control}
        name="steps"
        render={({ field, fieldState }) => (
          <StepListField
            steps={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {usage && usage.reedCount > 0 && (
        <Typography variant="caption" color="textSecondary" align="center">
          {formatRoutineUsage(usage.reedCount)}
        </Typography>
      )}
    </Screen>
  );
};
