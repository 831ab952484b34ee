import type { Columns, Row } from './columns';
import type { EquipmentResolver } from './equipmentResolver';
import type { DuplicateRule } from './findDuplicates';
import type { ImportContext } from './importContext';
import type { ReedResolver } from './reedResolver';

export type RowContext = ImportContext & EquipmentResolver & ReedResolver;

/** Turns the rows of one kind of sheet into records. */
export type Importer<C extends Columns, R> = {
  columns: C;
  /** The column that holds the id of the row's own record. */
  idField: keyof C & string;
  /** Throws `RowError` for a row that the journal cannot store. */
  buildRecord: (
    row: Row<C>,
    context: RowContext,
  ) => { record: R; reedLabel: string };
  /** For rows without an id. */
  listDuplicateRules: (context: ImportContext) => DuplicateRule<R>[];
};
