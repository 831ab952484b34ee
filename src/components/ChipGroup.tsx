import type { ReactElement } from 'react';

import { Chip } from '@components/Chip';
import { ChipRow } from '@components/ChipRow';
import { Field, type FieldProps } from '@components/Field';
import type { ChoiceProps, OptionValue } from '@components/option';

type ChipGroupProps<T extends OptionValue> = FieldProps & ChoiceProps<T>;

/** A form field that shows every option as a chip, of which one is chosen. */
export const ChipGroup = <T extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChipGroupProps<T>): ReactElement => (
  <Field {...fieldProps}>
    <ChipRow role="radiogroup" aria-label={fieldProps.label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  </Field>
);
