import type { LocalDate, ReedRecord, RetireReason } from './records';
import type { EditableReedFields } from './reedForm';

export const retireReed = (
  record: ReedRecord,
  retiredOn: LocalDate,
  retireReason: RetireReason | null = null,
): ReedRecord => ({ ...record, retiredOn, retireReason });

export const skipBreakIn = (record: ReedRecord): ReedRecord => ({
  ...record,
  isBreakInSkipped: true,
});

/** The reed becomes active, even if it retired during its break-in. */
export const unretireReed = (record: ReedRecord): ReedRecord => ({
  ...skipBreakIn(record),
  retiredOn: null,
  retireReason: null,
});

/** Choosing another routine restarts a break-in that was skipped. */
export const applyReedChanges = (
  record: ReedRecord,
  changes: Partial<EditableReedFields>,
): ReedRecord => {
  const changedRecord = { ...record, ...changes };
  return changedRecord.routineId === record.routineId
    ? changedRecord
    : { ...changedRecord, isBreakInSkipped: false };
};
