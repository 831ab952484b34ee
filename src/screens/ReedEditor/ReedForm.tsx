import type { ReactElement } from 'react';

import Trash from 'lucide-react-native/icons/trash';
import { Controller, FormProvider, useController } from 'react-hook-form';

import { Button } from '@components/Button';
import { DateField } from '@components/DateField';
import { FormTextField } from '@components/FormTextField';
import { IconButton } from '@components/IconButton';
import { Screen } from '@components/Screen';
import type { ScreenHeaderProps } from '@components/ScreenHeader';
import { SegmentedControl } from '@components/SegmentedControl';
import { getStartOfDay, toLocalDate } from '@domain/calendar';
import { MAX_LABEL_LENGTH } from '@domain/limits';
import type { ReedRecord } from '@domain/records';

import { BatchFields } from './BatchFields';
import { FieldColumn, FieldRow } from './FieldRow';
import { InstrumentFields } from './InstrumentFields';
import { MakeFields } from './MakeFields';
import { RoutineField } from './RoutineField';
import type { ReedEditorData } from './useReedEditorData';
import { useReedForm } from './useReedForm';

const MODE_OPTIONS = [
  { value: 'single', label: 'One reed' },
  { value: 'batch', label: 'A whole box' },
] as const;

type ReedFormProps = ScreenHeaderProps & {
  data: ReedEditorData;
  editedReed: ReedRecord | null;
};

export const ReedForm = ({
  data,
  editedReed,
  ...headerProps
}: ReedFormProps): ReactElement => {
  const { form, saveAction, deleteAction } = useReedForm(data, editedReed);
  const { control } = form;
  const { field: mode } = useController({ control, name: 'mode' });
  const isBatch = mode.value === 'batch';

  return (
    <Screen
      {...headerProps}
      actions={
        editedReed && (
          <IconButton
            icon={Trash}
            label="Delete reed"
            onPress={() => deleteAction.run(editedReed)}
          />
        )
      }
      footer={
        <Button
          label={
            isBatch ? `Save ${form.watch('batchSize')} reeds` : 'Save reed'
          }
          isBusy={saveAction.isRunning}
          onPress={form.handleSubmit(saveAction.run)}
        />
      }
    >
      <FormProvider {...form}>
        {!editedReed && (
          <SegmentedControl
            label="What to add"
            options={MODE_OPTIONS}
            value={mode.value}
            onChange={mode.onChange}
          />
        )}
        {isBatch ? (
          <BatchFields existingLabels={data.labelsInRotation} />
        ) : (
          <FormTextField
            control={control}
            name="label"
            label="Label"
            placeholder="Box A #1"
            autoCorrect={false}
            characterLimit={MAX_LABEL_LENGTH}
          />
        )}
        <InstrumentFields instruments={data.instruments} />
        <MakeFields earlierReeds={data.latestReeds} />
        <FieldRow>
          {!isBatch && (
            <FieldColumn minWidth={80}>
              <FormTextField
                control={control}
                name="box"
                label="Box"
                autoCorrect={false}
              />
            </FieldColumn>
          )}
          <FieldColumn minWidth={180}>
            <Controller
              control={control}
              name="openedOn"
              render={({ field }) => (
                <DateField
                  label="Date opened"
                  value={new Date(getStartOfDay(field.value))}
                  maximumDate={new Date()}
                  onChange={date => field.onChange(toLocalDate(date.getTime()))}
                />
              )}
            />
          </FieldColumn>
        </FieldRow>
        <RoutineField routines={data.routines} />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Cane colour, first impressions…"
          multiline
        />
      </FormProvider>
    </Screen>
  );
};
