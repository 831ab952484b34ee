import { useState, type ReactElement } from 'react';

import { InstrumentSheet } from '@components/equipment/InstrumentSheet';
import { MouthpieceSheet } from '@components/equipment/MouthpieceSheet';
import type { Option } from '@components/option';
import { fetchDefaultSetup } from '@database/defaultSetup';
import { getMouthpieceLabel, INSTRUMENT_LABELS } from '@domain/labels';
import type { Instrument, InstrumentType, Mouthpiece } from '@domain/records';
import { sortInstrumentsForReed, type Setup } from '@domain/setup';
import { useAction } from '@hooks/useAction';
import { useEquipment } from '@hooks/useEquipment';
import { useRuntime } from '@hooks/useRuntime';

import { SetupSelect, type SetupVariant } from './SetupSelect';

const toOption = ({ id, name }: Instrument | Mouthpiece): Option<string> => ({
  value: id,
  label: name,
});

type SetupPickerProps = {
  variant: SetupVariant;
  reedInstrumentType: InstrumentType;
  /** Null while saving would create an instrument named after the type. */
  instrumentId: string | null;
  mouthpieceId: string | null;
  onChange: (setup: Setup) => void;
};

/** Chooses or adds the instrument and mouthpiece of a session. */
export const SetupPicker = ({
  variant,
  reedInstrumentType,
  instrumentId,
  mouthpieceId,
  onChange,
}: SetupPickerProps): ReactElement | null => {
  const { database } = useRuntime();
  const equipmentQuery = useEquipment();
  const [openSheet, setOpenSheet] = useState<'instrument' | 'mouthpiece'>();
  const selectInstrument = useAction(
    async (id: string, type: InstrumentType) => {
      const lastSetup = await fetchDefaultSetup(database, {
        instrument: type,
        instrumentId: id,
      });
      onChange({ instrumentId: id, mouthpieceId: lastSetup.mouthpieceId });
    },
  );

  if (equipmentQuery.status !== 'ready') {
    return null;
  }
  const { instruments, mouthpieces, namesById } = equipmentQuery.data;
  const getInstrumentType = (id: string | null): InstrumentType =>
    instruments.find(item => item.id === id)?.type ?? reedInstrumentType;
  const type = getInstrumentType(instrumentId);
  const mouthpieceOptions = mouthpieces
    .filter(mouthpiece => mouthpiece.instrumentId === instrumentId)
    .map(toOption);
  const hasMouthpieceField =
    type !== 'oboe' || mouthpieceOptions.length > 0 || mouthpieceId !== null;

  return (
    <>
      <SetupSelect
        variant={variant}
        label="Instrument"
        options={sortInstrumentsForReed(instruments, reedInstrumentType).map(
          toOption,
        )}
        value={instrumentId}
        valueName={namesById.get(instrumentId) ?? INSTRUMENT_LABELS[type]}
        onChange={id => id && selectInstrument.run(id, getInstrumentType(id))}
        onAdd={() => setOpenSheet('instrument')}
      />
      <InstrumentSheet
        isVisible={openSheet === 'instrument'}
        type={reedInstrumentType}
        onCreated={id => onChange({ instrumentId: id, mouthpieceId: null })}
        onClose={() => setOpenSheet(undefined)}
      />
      {instrumentId !== null && hasMouthpieceField && (
        <>
          <SetupSelect
            variant={variant}
            label={getMouthpieceLabel(type)}
            options={[...mouthpieceOptions, { value: null, label: 'None' }]}
            value={mouthpieceId}
            valueName={namesById.get(mouthpieceId)}
            onChange={id => onChange({ instrumentId, mouthpieceId: id })}
            onAdd={() => setOpenSheet('mouthpiece')}
          />
          <MouthpieceSheet
            isVisible={openSheet === 'mouthpiece'}
            instrument={{ id: instrumentId, type }}
            onCreated={id => onChange({ instrumentId, mouthpieceId: id })}
            onClose={() => setOpenSheet(undefined)}
          />
        </>
      )}
    </>
  );
};
