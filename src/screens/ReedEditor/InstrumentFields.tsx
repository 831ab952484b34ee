import type { ReactElement } from 'react';

import { useController, useFormContext } from 'react-hook-form';

import { ChipGroup } from '@components/ChipGroup';
import { SelectField } from '@components/SelectField';
import { INSTRUMENT_LABELS } from '@domain/labels';
import {
  INSTRUMENT_TYPES,
  type Instrument,
  type InstrumentType,
} from '@domain/records';
import type { ReedFormValues } from '@domain/reedForm';

const TYPE_OPTIONS = INSTRUMENT_TYPES.map(value => ({
  value,
  label: INSTRUMENT_LABELS[value],
}));

type InstrumentFieldsProps = { instruments: Instrument[] };

export const InstrumentFields = ({
  instruments,
}: InstrumentFieldsProps): ReactElement => {
  const { control } = useFormContext<ReedFormValues>();
  const { field: type } = useController({ control, name: 'instrument' });
  const { field: instrumentId } = useController({
    control,
    name: 'instrumentId',
  });
  const instrumentOptions = instruments
    .filter(instrument => instrument.type === type.value)
    .map(({ id, name }) => ({ value: id, label: name }));

  const changeType = (nextType: InstrumentType): void => {
    if (nextType !== type.value) {
      type.onChange(nextType);
      instrumentId.onChange(null);
    }
  };

  return (
    <>
      <ChipGroup
        label="Instrument"
        options={TYPE_OPTIONS}
        value={type.value}
        onChange={changeType}
      />
      {(instrumentOptions.length > 1 || instrumentId.value !== null) && (
        <SelectField
          label="Kept for"
          hint="Reeds kept for one instrument get their own rotation."
          placeholder="A deleted instrument"
          options={[
            { value: null, label: 'No particular instrument' },
            ...instrumentOptions,
          ]}
          value={instrumentId.value}
          onChange={instrumentId.onChange}
        />
      )}
    </>
  );
};
