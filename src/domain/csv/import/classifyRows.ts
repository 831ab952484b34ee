import countBy from 'lodash/countBy';
import partition from 'lodash/partition';

import type { SyncedRecord } from '../../records';
import type { Columns, Row } from '../columns';
import { RowError } from '../errors';
import { getCellText, type SheetRow } from '../parseSheet';

import { findDuplicates, type DuplicateRule } from './findDuplicates';
import type { ImportContext } from './importContext';
import { createRowParser, type SheetLayout } from './parseRow';

const ROWS_PER_PROGRESS_REPORT = 500;

/** Turns the rows of one kind of sheet into records. */
export type Importer<C extends Columns, R> = {
  columns: C;
  /** The column that holds the id of the row's own record. */
  idField: keyof C & string;
  /** Throws `RowError` for a row that the journal cannot store. */
  buildRecord: (
    row: Row<C>,
    context: ImportContext,
  ) => { record: R; reedLabel: string };
  /** For rows without an id. */
  listDuplicateRules: (context: ImportContext) => DuplicateRule<R>[];
};

type ValidRow<R> = { lineNumber: number; reedLabel: string; record: R };
type InvalidRow = { lineNumber: number; cause: string };

export type ClassifiedRows<R> = {
  newRows: ValidRow<R>[];
  duplicateRows: ValidRow<R>[];
  invalidRows: InvalidRow[];
};

/** Gets a ratio from 0 to 1. Reading waits for it, and stops if it rejects. */
export type ProgressListener = (progress: number) => Promise<void>;

type RowSource = {
  rows: SheetRow[];
  layout: SheetLayout;
  context: ImportContext;
  onProgress: ProgressListener;
};

type BuiltRows<R> = {
  validRows: ValidRow<R>[];
  invalidRows: InvalidRow[];
  /** The record ids that came from the sheet. */
  sheetIds: Set<unknown>;
};

const buildRows = async <C extends Columns, R>(
  { columns, idField, buildRecord }: Importer<C, R>,
  { rows, layout, context, onProgress }: RowSource,
): Promise<BuiltRows<R>> => {
  const parseRow = createRowParser(columns, layout);
  const validRows: ValidRow<R>[] = [];
  const invalidRows: InvalidRow[] = [];
  const sheetIds = new Set<unknown>();
  const getIdText = (row: SheetRow): string =>
    getCellText(row, layout.indexByField[idField]).toLowerCase();
  const rowCountsById = countBy(rows, getIdText);

  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_PROGRESS_REPORT === 0) {
      await onProgress(index / rows.length);
    }
    try {
      const values = parseRow(row);
      // A row that was copied to log a new entry repeats the original's id.
      // Either can come first, so both are compared by content.
      const id = rowCountsById[getIdText(row)] > 1 ? null : values[idField];
      const result = buildRecord({ ...values, [idField]: id }, context);
      validRows.push({ lineNumber: row.lineNumber, ...result });
      sheetIds.add(id);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      invalidRows.push({ lineNumber: row.lineNumber, cause: error.message });
    }
  }
  return { validRows, invalidRows, sheetIds };
};

/** A row with an id is compared to `storedRecords` by id, and any other by content. */
export const classifyRows = async <C extends Columns, R extends SyncedRecord>(
  importer: Importer<C, R>,
  storedRecords: R[],
  source: RowSource,
): Promise<ClassifiedRows<R>> => {
  const { validRows, invalidRows, sheetIds } = await buildRows(
    importer,
    source,
  );
  await source.onProgress(1);

  const hasOtherId = ({ id }: R): boolean => !sheetIds.has(id);
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  const duplicates = findDuplicates(
    validRows.map(row => row.record).filter(hasOtherId),
    storedRecords.filter(hasOtherId),
    importer.listDuplicateRules(source.context),
  );
  const [duplicateRows, newRows] = partition(
    validRows,
    ({ record }) => storedIds.has(record.id) || duplicates.has(record),
  );
  return { newRows, duplicateRows, invalidRows };
};
