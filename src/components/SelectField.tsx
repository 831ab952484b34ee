import { useState, type ReactElement } from 'react';

import ChevronDown from 'lucide-react-native/icons/chevron-down';

import type { ButtonAction } from '@components/Button';
import type { FieldProps } from '@components/Field';
import type { ChoiceProps, OptionValue } from '@components/option';
import { OptionSheet } from '@components/OptionSheet';
import { PickerField } from '@components/PickerField';

type SelectFieldProps<T extends OptionValue> = FieldProps &
  ChoiceProps<T> & {
    /** Shown while no option has `value`. */
    placeholder?: string;
    addAction?: ButtonAction;
  };

export const SelectField = <T extends OptionValue>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  addAction,
  ...fieldProps
}: SelectFieldProps<T>): ReactElement => {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <PickerField
        valueText={selectedOption?.label ?? placeholder}
        isPlaceholder={!selectedOption}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <OptionSheet
        isVisible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        addAction={addAction}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};
