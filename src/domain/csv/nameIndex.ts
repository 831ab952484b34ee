import { toNameKey } from './matchKeys';

export type NameIndex<R> = {
  /** In the order that they were added. */
  records: R[];
  listByName: (name: string) => R[];
  addRecord: (record: R) => R;
};

/** A growing set of records, looked up by the `toNameKey` of their names. */
export const createNameIndex = <R>(
  initialRecords: R[],
  getName: (record: R) => string,
): NameIndex<R> => {
  const records: R[] = [];
  const recordsByKey = new Map<string, R[]>();

  const listByName = (name: string): R[] =>
    recordsByKey.get(toNameKey(name)) ?? [];

  const addRecord = (record: R): R => {
    const name = getName(record);
    recordsByKey.set(toNameKey(name), [...listByName(name), record]);
    records.push(record);
    return record;
  };

  initialRecords.forEach(addRecord);
  return { records, listByName, addRecord };
};
