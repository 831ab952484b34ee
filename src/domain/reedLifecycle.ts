import type { LocalDate, ReedRecord, RetireReason } from './records';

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
