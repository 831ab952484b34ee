import groupBy from 'lodash/groupBy';

import type { SyncedRecord } from '../../records';

/** Two records are the same when their key values are equal and `isMatch` agrees. */
export type DuplicateRule<R> = {
  getKeyValues: (record: R) => unknown[];
  isMatch?: (record: R, storedRecord: R) => boolean;
};

/**
 * Returns those of `records` that `storedRecords` already hold. A stored record
 * accounts for one record at most, so two identical rows stay two records.
 * `rules` run in order, from the strictest.
 */
export const findDuplicates = <R extends SyncedRecord>(
  records: R[],
  storedRecords: R[],
  rules: DuplicateRule<R>[],
): Set<R> => {
  const duplicates = new Set<R>();
  let unmatchedRecords = storedRecords;

  for (const { getKeyValues, isMatch = () => true } of rules) {
    const getKey = (record: R): string => JSON.stringify(getKeyValues(record));
    const groupsByKey = groupBy(unmatchedRecords, getKey);
    for (const record of records.filter(other => !duplicates.has(other))) {
      const group = groupsByKey[getKey(record)] ?? [];
      const index = group.findIndex(stored => isMatch(record, stored));
      if (index >= 0) {
        group.splice(index, 1);
        duplicates.add(record);
      }
    }
    unmatchedRecords = Object.values(groupsByKey).flat();
  }
  return duplicates;
};
