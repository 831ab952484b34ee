import type { ReactElement } from 'react';

import { useController, useFormContext } from 'react-hook-form';

import { Card } from '@components/Card';
import { Field } from '@components/Field';
import { FormTextField } from '@components/FormTextField';
import { RatingInput } from '@components/RatingInput';
import type { SessionFormValues } from '@domain/sessionForm';

export const RatingFields = (): ReactElement => {
  const { control } = useFormContext<SessionFormValues>();
  const { field } = useController({ control, name: 'rating' });

  return (
    <>
      <Field label="How did it play?">
        <Card>
          <RatingInput value={field.value} onChange={field.onChange} />
        </Card>
      </Field>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Tone, response, tuning…"
        multiline
      />
    </>
  );
};
