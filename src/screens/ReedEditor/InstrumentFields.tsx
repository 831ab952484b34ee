import type { ReactElement } from 'react';

import { useController, useFormContext } from 'react-hook-form';

import { ChipGroup } from '@components/ChipGroup';
import { INSTRUMENT_TYPE_OPTIONS } from '@components/equipment/instrumentTypeOptions';
import { SelectField } from '@components/SelectField';
import type { Instrument, InstrumentType } from '@domain/records';
import type { ReedFormValues } from '@domain/reedForm';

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
        options={INSTRUMENT_TYPE_OPTIONS}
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
