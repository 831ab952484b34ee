import type { ReactElement } from 'react';

import { useController, useFormContext } from 'react-hook-form';

import { DateField } from '@components/DateField';
import { DurationField } from '@components/session/DurationField';
import type { SessionFormValues } from '@domain/sessionForm';

export const TimingFields = (): ReactElement => {
  const { control } = useFormContext<SessionFormValues>();
  const start = useController({
    control,
    name: 'startedAt',
    rules: { deps: 'durationSec' },
  });
  const duration = useController({ control, name: 'durationSec' });

  return (
    <>
      <DateField
        label="Started"
        mode="datetime"
        value={new Date(start.field.value)}
        maximumDate={new Date()}
        onChange={date => start.field.onChange(date.getTime())}
      />
      <DurationField
        value={duration.field.value}
        error={duration.fieldState.error?.message}
        onChange={duration.field.onChange}
      />
    </>
  );
};
