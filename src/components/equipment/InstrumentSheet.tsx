import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { ChipGroup } from '@components/ChipGroup';
import { FormSheet } from '@components/FormSheet';
import { FormTextField } from '@components/FormTextField';
import { createRecord, updateRecord } from '@database/writes';
import { instrumentFormSchema } from '@domain/equipment';
import type { Instrument, InstrumentType, RecordFields } from '@domain/records';
import { useRuntime } from '@hooks/useRuntime';

import { INSTRUMENT_TYPE_OPTIONS } from './instrumentTypeOptions';
import { useDeleteEquipment } from './useDeleteEquipment';

type InstrumentSheetProps = {
  isVisible: boolean;
  /** The instrument to edit. Without it, the sheet adds one. */
  instrument?: Instrument;
  /** Fixes the type of a new instrument, and hides the choice. */
  type?: InstrumentType;
  onCreated?: (instrumentId: string) => void;
  onClose: () => void;
};

export const InstrumentSheet = ({
  isVisible,
  instrument,
  type,
  onCreated,
  onClose,
}: InstrumentSheetProps): ReactElement => {
  const { database } = useRuntime();
  const form = useForm({
    resolver: zodResolver(instrumentFormSchema),
    defaultValues: { name: '' },
  });
  const deleteInstrument = useDeleteEquipment('instruments');

  const saveInstrument = async (
    fields: RecordFields<Instrument>,
  ): Promise<void> => {
    if (instrument) {
      await updateRecord(database, 'instruments', instrument.id, fields);
    } else {
      const instrumentId = await createRecord(database, 'instruments', fields);
      onCreated?.(instrumentId);
    }
  };

  return (
    <FormSheet
      isVisible={isVisible}
      title={instrument ? 'Edit instrument' : 'New instrument'}
      form={form}
      initialValues={{
        name: instrument?.name ?? '',
        type: instrument?.type ?? type ?? 'clarinet',
      }}
      submitLabel="Save instrument"
      onSubmit={saveInstrument}
      deleteAction={
        instrument && {
          label: 'Delete instrument',
          onPress: () => {
            onClose();
            deleteInstrument(instrument);
          },
        }
      }
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Make and model, or a nickname"
      />
      {type === undefined && (
        <Controller
          control={form.control}
          name="type"
          render={({ field }) => (
            <ChipGroup
              label="Type"
              options={INSTRUMENT_TYPE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </FormSheet>
  );
};
