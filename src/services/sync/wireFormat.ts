import type { DirtyRaw } from '@nozbe/watermelondb';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import snakeCase from 'lodash/snakeCase';

import type { PushedChanges } from '@api/generated/types.gen';
import { toRawRecord } from '@database/rawRecords';
import type { TableRecord } from '@database/unsyncedRecords';
import type { TableName } from '@domain/records';

type Fields = Record<string, unknown>;

/** Milliseconds on the device, and RFC 3339 on the wire. */
const TIMESTAMP_FIELDS = [
  'updatedAt',
  'createdAt',
  'startedAt',
  'endedAt',
  'recordedAt',
  'adjustedAt',
];
const TIMESTAMP_COLUMNS = TIMESTAMP_FIELDS.map(snakeCase);

const encodeRecord = (record: Fields): Fields => {
  const wireRecord = { ...record };
  for (const field of TIMESTAMP_FIELDS) {
    const value = record[field];
    if (typeof value === 'number') {
      // Out of range, `toJSON` returns null, so only this record is rejected.
      wireRecord[field] = new Date(value).toJSON();
    }
  }
  return wireRecord;
};

export const encodeChanges = (records: TableRecord[]): PushedChanges =>
  mapValues(groupBy(records, 'table'), tableRecords =>
    tableRecords.map(({ record }) => encodeRecord(record)),
  );

/** Converts a pulled record of `table` to its database row. */
export const decodeRecord = (
  table: TableName,
  wireRecord: Fields,
): DirtyRaw => {
  const raw = toRawRecord(table, wireRecord);
  for (const column of TIMESTAMP_COLUMNS) {
    if (typeof raw[column] === 'string') {
      raw[column] = Date.parse(raw[column]);
    }
  }
  return raw;
};
