import type { ReactElement } from 'react';

import { BottomSheet, type SheetProps } from '@components/BottomSheet';
import { Button } from '@components/Button';

import { ReedPickerList, type ReedPickerListProps } from './ReedPickerList';

type ReedPickerSheetProps = SheetProps &
  Omit<ReedPickerListProps, 'maxSelectionCount'> & {
    /** Above 1, `onSelect` toggles a reed and the sheet stays open. */
    maxSelectionCount?: number;
  };

/** Searches every reed. A single choice calls `onClose`, then `onSelect`. */
export const ReedPickerSheet = ({
  selectedIds,
  maxSelectionCount = 1,
  onSelect,
  ...sheetProps
}: ReedPickerSheetProps): ReactElement => {
  const isMultiple = maxSelectionCount > 1;
  return (
    <BottomSheet
      body="list"
      footer={
        isMultiple && <Button label="Done" onPress={sheetProps.onClose} />
      }
      {...sheetProps}
    >
      <ReedPickerList
        selectedIds={selectedIds}
        maxSelectionCount={maxSelectionCount}
        onSelect={reed => {
          if (!isMultiple) {
            sheetProps.onClose();
          }
          onSelect(reed);
        }}
      />
    </BottomSheet>
  );
};
