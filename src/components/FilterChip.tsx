import { useState, type ReactElement } from 'react';

import ChevronDown from 'lucide-react-native/icons/chevron-down';

import type { ButtonAction } from '@components/Button';
import { Chip } from '@components/Chip';
import type { ChoiceProps, OptionValue } from '@components/option';
import { OptionSheet } from '@components/OptionSheet';

type FilterChipProps<T extends OptionValue> = ChoiceProps<T> & {
  /** Titles the sheet, and is the chip's text while `value` is null. */
  label: string;
  /** Defaults to whether a non-null option is chosen. */
  isHighlighted?: boolean;
  addAction?: ButtonAction;
};

/** A dropdown chip. An option whose value is null clears the filter. */
export const FilterChip = <T extends OptionValue>({
  label,
  isHighlighted,
  ...sheetProps
}: FilterChipProps<T>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = sheetProps;
  const activeOption = options.find(
    option => value !== null && option.value === value,
  );

  return (
    <>
      <Chip
        label={activeOption?.label ?? label}
        accessibilityLabel={activeOption && `${label}: ${activeOption.label}`}
        isSelected={isHighlighted ?? activeOption !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        {...sheetProps}
      />
    </>
  );
};
