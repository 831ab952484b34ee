import type { ReactElement } from 'react';

import { FilterChip } from '@components/FilterChip';
import type { Option } from '@components/option';
import { SelectField } from '@components/SelectField';

export type SetupVariant = 'chips' | 'fields';

type SetupSelectProps = {
  variant: SetupVariant;
  label: string;
  options: Option<string | null>[];
  value: string | null;
  /** Keeps deleted equipment selected, although `options` no longer has it. */
  valueName: string | undefined;
  onChange: (id: string | null) => void;
  onAdd: () => void;
};

/** One choice of equipment, drawn as a chip or as a form field. */
export const SetupSelect = ({
  variant,
  label,
  options,
  value,
  valueName,
  onChange,
  onAdd,
}: SetupSelectProps): ReactElement => {
  const isValueListed = options.some(option => option.value === value);
  const selectProps = {
    label,
    value,
    options:
      valueName && !isValueListed
        ? [{ value, label: valueName }, ...options]
        : options,
    addAction: { label: `Add ${label.toLowerCase()}`, onPress: onAdd },
    onChange: (id: string | null): void => {
      if (id !== value) {
        onChange(id);
      }
    },
  };

  return variant === 'chips' ? (
    <FilterChip isHighlighted={false} {...selectProps} />
  ) : (
    <SelectField {...selectProps} />
  );
};
