import type { SyncedRecord } from '../../records';
import { toNameKey } from '../matchKeys';

/** The stored records of one table, and those that an import has created so far. */
export type RecordIndex<R> = {
  /** Stored and created records. */
  recordsById: Map<string | null, R>;
  createdRecords: R[];
  /** Compares names by `toNameKey`. */
  listByName: (name: string) => R[];
  addRecord: (record: R) => R;
};

export const createRecordIndex = <R extends SyncedRecord>(
  storedRecords: R[],
  getName: (record: R) => string,
): RecordIndex<R> => {
  const recordsById = new Map<string | null, R>();
  const recordsByName = new Map<string, R[]>();
  const createdRecords: R[] = [];

  const listByName = (name: string): R[] =>
    recordsByName.get(toNameKey(name)) ?? [];

  const indexRecord = (record: R): void => {
    const name = getName(record);
    recordsById.set(record.id, record);
    recordsByName.set(toNameKey(name), [...listByName(name), record]);
  };

  const addRecord = (record: R): R => {
    indexRecord(record);
    createdRecords.push(record);
    return record;
  };

  storedRecords.forEach(indexRecord);
  return { recordsById, createdRecords, listByName, addRecord };
};
