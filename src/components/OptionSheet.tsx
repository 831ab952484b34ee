import type { ReactElement } from 'react';
import { View } from 'react-native';

import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';

import { BottomSheet, type SheetProps } from '@components/BottomSheet';
import { Button, type ButtonAction } from '@components/Button';
import { Icon } from '@components/Icon';
import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';
import type { ChoiceProps, OptionValue } from '@components/option';

type OptionSheetProps<T extends OptionValue> = SheetProps &
  ChoiceProps<T> & {
    /** Offers to create an option. */
    addAction?: ButtonAction;
  };

/** A single choice. Choosing calls `onClose`, then `onChange`. */
export const OptionSheet = <T extends OptionValue>({
  options,
  value,
  onChange,
  addAction,
  ...sheetProps
}: OptionSheetProps<T>): ReactElement => (
  <BottomSheet {...sheetProps}>
    {options.length > 0 && (
      <View role="radiogroup" aria-label={sheetProps.title}>
        <ListGroup>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <ListRow
                key={String(option.value)}
                role="radio"
                title={option.label}
                subtitle={option.description}
                isTitleBold={isSelected}
                isChecked={isSelected}
                value={isSelected && <Icon icon={Check} color="accent" />}
                onPress={() => {
                  sheetProps.onClose();
                  onChange(option.value);
                }}
              />
            );
          })}
        </ListGroup>
      </View>
    )}
    {addAction && (
      <Button
        variant="secondary"
        icon={addAction.icon ?? Plus}
        label={addAction.label}
        onPress={() => {
          sheetProps.onClose();
          addAction.onPress();
        }}
      />
    )}
  </BottomSheet>
);
