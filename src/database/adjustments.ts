import { Q, type Database } from '@nozbe/watermelondb';

import type { AdjustmentFormValues } from '@domain/adjustment';
import { toLocalDate } from '@domain/calendar';
import type { Adjustment } from '@domain/records';

import { fetchRecords } from './queries';
import { createRecord, updateRecord } from './writes';

export const fetchAdjustments = (
  database: Database,
  reedId: string,
): Promise<Adjustment[]> =>
  fetchRecords(database, 'adjustments', Q.where('reed_id', reedId));

export const createAdjustment = (
  database: Database,
  reedId: string,
  values: AdjustmentFormValues,
): Promise<string> =>
  createRecord(database, 'adjustments', {
    ...values,
    reedId,
    localDate: toLocalDate(values.adjustedAt),
  });

/** An unchanged time keeps its `localDate`, which travel would otherwise move. */
export const updateAdjustment = (
  database: Database,
  { id, adjustedAt, localDate }: Adjustment,
  values: AdjustmentFormValues,
): Promise<void> =>
  updateRecord(database, 'adjustments', id, {
    ...values,
    localDate:
      values.adjustedAt === adjustedAt
        ? localDate
        : toLocalDate(values.adjustedAt),
  });
