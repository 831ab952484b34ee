import type { Database } from '@nozbe/watermelondb';

import type { SheetKind } from '@domain/csv/columns';
import type { Journal } from '@domain/csv/journal';
import type { SyncedRecord, TableName } from '@domain/records';

import { fetchEquipment } from './equipment';
import {
  countRecords,
  fetchRecords,
  fetchRecordsByIds,
  fetchRecordsIncludingDeleted,
  IS_FINISHED,
} from './queries';
import { saveRecords } from './writes';

export const countSheetRows = async (
  database: Database,
): Promise<Record<SheetKind, number>> => ({
  reeds: await countRecords(database, 'reeds'),
  sessions: await countRecords(database, 'sessions', IS_FINISHED),
  adjustments: await countRecords(database, 'adjustments'),
});

/** Every kind of sheet needs the reeds; no sheet needs another's rows. */
const fetchSheetRecords = (
  database: Database,
  kind: SheetKind,
): Promise<Pick<Journal, SheetKind>> =>
  database.read(async () => ({
    reeds: await fetchRecords(database, 'reeds'),
    sessions: kind === 'sessions' ? await fetchRecords(database, kind) : [],
    adjustments:
      kind === 'adjustments' ? await fetchRecords(database, kind) : [],
  }));

/** Includes deleted equipment, which past sessions still name. */
export const fetchJournalForExport = async (
  database: Database,
  kind: SheetKind,
): Promise<Journal> => ({
  ...(await fetchSheetRecords(database, kind)),
  instruments: await fetchRecordsIncludingDeleted(database, 'instruments'),
  mouthpieces: await fetchRecordsIncludingDeleted(database, 'mouthpieces'),
});

export const fetchJournalForImport = async (
  database: Database,
  kind: SheetKind,
): Promise<Journal> => {
  const { instruments, mouthpieces } = await fetchEquipment(database);
  return {
    ...(await fetchSheetRecords(database, kind)),
    instruments,
    mouthpieces,
  };
};

const excludeStored = async <R extends SyncedRecord>(
  database: Database,
  table: TableName,
  records: R[],
): Promise<R[]> => {
  const storedRecords = await fetchRecordsByIds(
    database,
    table,
    records.map(({ id }) => id),
  );
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  return records.filter(({ id }) => !storedIds.has(id));
};

/**
 * Saves `records` in one transaction. A deleted record with the same id is
 * restored; one that sync has brought since the preview is left as it is.
 */
export const saveImportedRecords = (
  database: Database,
  { reeds, sessions, adjustments, ...equipment }: Journal,
): Promise<void> =>
  database.write(async () =>
    saveRecords(database, {
      ...equipment,
      reeds: await excludeStored(database, 'reeds', reeds),
      sessions: await excludeStored(database, 'sessions', sessions),
      adjustments: await excludeStored(database, 'adjustments', adjustments),
    }),
  );
