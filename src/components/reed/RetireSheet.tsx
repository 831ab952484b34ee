import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@components/BottomSheet';
import { Button } from '@components/Button';
import { ChipGroup } from '@components/ChipGroup';
import { updateReed } from '@database/reedWrites';
import { toLocalDate } from '@domain/calendar';
import { RETIRE_REASON_LABELS } from '@domain/labels';
import {
  RETIRE_REASONS,
  type ReedRecord,
  type RetireReason,
} from '@domain/records';
import { retireReed } from '@domain/reedLifecycle';
import { useAction } from '@hooks/useAction';
import { useRuntime } from '@hooks/useRuntime';
import { useToast } from '@hooks/useToast';

const REASON_OPTIONS = RETIRE_REASONS.map(value => ({
  value,
  label: RETIRE_REASON_LABELS[value],
}));

type RetireSheetProps = {
  /** The sheet is closed while this is null. */
  reed: ReedRecord | null;
  onClose: () => void;
};

export const RetireSheet = ({
  reed,
  onClose,
}: RetireSheetProps): ReactElement => {
  const { database } = useRuntime();
  const showToast = useToast();
  const [reason, setReason] = useState<RetireReason | null>(null);

  const closeSheet = (): void => {
    setReason(null);
    onClose();
  };

  const retireAction = useAction(async ({ id, label }: ReedRecord) => {
    // Closes first: the sheet would hide the toast of a failed write.
    closeSheet();
    await updateReed(database, id, record =>
      retireReed(record, toLocalDate(Date.now()), reason),
    );
    showToast(`${label} retired`);
  });

  return (
    <BottomSheet
      isVisible={reed !== null}
      title={`Retire ${reed?.label ?? 'reed'}?`}
      message="It leaves your rotation and keeps its history."
      footer={
        reed && (
          <Button label="Retire reed" onPress={() => retireAction.run(reed)} />
        )
      }
      onClose={closeSheet}
    >
      <ChipGroup
        label="Reason (optional)"
        options={REASON_OPTIONS}
        value={reason}
        onChange={value => setReason(value === reason ? null : value)}
      />
    </BottomSheet>
  );
};
