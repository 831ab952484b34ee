import type { ReactElement } from 'react';

import { useController, useFormContext } from 'react-hook-form';

import { SetupPicker } from '@components/session/SetupPicker';
import type { InstrumentType } from '@domain/records';
import type { SessionFormValues } from '@domain/sessionForm';

type SetupFieldsProps = { reedInstrumentType: InstrumentType };

export const SetupFields = ({
  reedInstrumentType,
}: SetupFieldsProps): ReactElement => {
  const { control } = useFormContext<SessionFormValues>();
  const instrument = useController({ control, name: 'instrumentId' }).field;
  const mouthpiece = useController({ control, name: 'mouthpieceId' }).field;

  return (
    <SetupPicker
      variant="fields"
      reedInstrumentType={reedInstrumentType}
      instrumentId={instrument.value}
      mouthpieceId={mouthpiece.value}
      onChange={setup => {
        instrument.onChange(setup.instrumentId);
        mouthpiece.onChange(setup.mouthpieceId);
      }}
    />
  );
};
