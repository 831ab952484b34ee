import type { ReactElement } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@components/FormSheet';
import { FormTextField } from '@components/FormTextField';
import { createRecord, updateRecord } from '@database/writes';
import { mouthpieceFormSchema } from '@domain/equipment';
import { getMouthpieceLabel } from '@domain/labels';
import type { Instrument, Mouthpiece } from '@domain/records';
import { useRuntime } from '@hooks/useRuntime';

import { useDeleteEquipment } from './useDeleteEquipment';

type MouthpieceSheetProps = {
  isVisible: boolean;
  instrument: Pick<Instrument, 'id' | 'type'>;
  /** The mouthpiece to edit. Without it, the sheet adds one. */
  mouthpiece?: Mouthpiece;
  onCreated?: (mouthpieceId: string) => void;
  onClose: () => void;
};

export const MouthpieceSheet = ({
  isVisible,
  instrument,
  mouthpiece,
  onCreated,
  onClose,
}: MouthpieceSheetProps): ReactElement => {
  const { database } = useRuntime();
  const form = useForm({
    resolver: zodResolver(mouthpieceFormSchema),
    defaultValues: { name: '' },
  });
  const deleteMouthpiece = useDeleteEquipment('mouthpieces');
  const noun = getMouthpieceLabel(instrument.type).toLowerCase();

  const saveMouthpiece = async ({ name }: { name: string }): Promise<void> => {
    if (mouthpiece) {
      await updateRecord(database, 'mouthpieces', mouthpiece.id, { name });
    } else {
      const mouthpieceId = await createRecord(database, 'mouthpieces', {
        name,
        instrumentId: instrument.id,
      });
      onCreated?.(mouthpieceId);
    }
  };

  return (
    <FormSheet
      isVisible={isVisible}
      title={mouthpiece ? `Edit ${noun}` : `New ${noun}`}
      form={form}
      initialValues={{ name: mouthpiece?.name ?? '' }}
      submitLabel={`Save ${noun}`}
      onSubmit={saveMouthpiece}
      deleteAction={
        mouthpiece && {
          label: `Delete ${noun}`,
          onPress: () => {
            onClose();
            deleteMouthpiece(mouthpiece);
          },
        }
      }
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Make and model"
      />
    </FormSheet>
  );
};
